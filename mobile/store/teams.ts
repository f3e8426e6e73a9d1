import type { Team } from '@lvm/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { t } from '../locales';
import { api } from '../services/api/base';
import { namesOf } from '../utils/names';
import { accountReducer } from './accountReducer';
import { serverEvent } from './events';
import { selectHiddenIds } from './hidden';
import { listen, listenFor } from './listen';
import { deliveredOf } from './outbox';
import { selectMe } from './session';
import { showToast } from './toast';
import type { RootState } from '.';

const slice = createSlice({
  name: 'teams',
  // Tied to one Team, so that each new Team starts on Duo.
  initialState: { soloInTeamId: null as string | null },
  reducers: {
    soloChosen(state, { payload: teamId }: PayloadAction<string>) {
      state.soloInTeamId = teamId;
    },
    duoChosen(state) {
      state.soloInTeamId = null;
    },
  },
});

export const { soloChosen, duoChosen } = slice.actions;
export const teamsReducer = accountReducer(slice, {
  persist: ['soloInTeamId'],
});

export function selectTeam(state: RootState): Team | undefined {
  const team = selectMe(state)?.team;
  return team && !selectHiddenIds(state).includes(team.partner.id)
    ? team
    : undefined;
}

/** The active Team, unless the member has switched to Solo. */
export function selectActingTeam(state: RootState): Team | undefined {
  const team = selectTeam(state);
  return team?.id === state.teams.soloInTeamId ? undefined : team;
}

function newsOf(team: Team, state: RootState): string | undefined {
  const name = team.partner.displayName;
  if (team.incoming) return t('teams.news.invited', { name });
  if (team.status === 'active') return t('teams.news.formed', { name });
  const wasMine = team.id === selectTeam(state)?.id;
  return wasMine ? t('teams.news.ended', { name }) : undefined;
}

listenFor(serverEvent('team:update'), (team, { dispatch, getState }) => {
  const news = newsOf(team, getState());
  if (news) dispatch(showToast(news));
  dispatch(api.util.invalidateTags(['Teams']));
});

listenFor(serverEvent('team:liked'), ({ by, people }, { dispatch }) => {
  const values = { name: by.displayName, names: namesOf(people) };
  dispatch(showToast(t('teams.news.liked', values)));
});

listenFor(serverEvent('team:knocked'), ({ by, to }, { dispatch }) => {
  const values = { name: by.displayName, to: to.displayName };
  dispatch(showToast(t('teams.news.knocked', values)));
});

listen({
  matcher: isAnyOf(
    serverEvent('team:liked'),
    serverEvent('team:activity'),
    deliveredOf('like')
  ),
  effect: (_action, { dispatch }) =>
    void dispatch(api.util.invalidateTags([{ type: 'Teams', id: 'activity' }])),
});
