import { HOUR_MS, SECOND_MS, type Me } from '@lvm/core';
import { isAnyOf } from '@reduxjs/toolkit';
import { accountApi } from '../services/api/account';
import { api } from '../services/api/base';
import { sessionToken } from '../services/credentials';
import { serverNow, setServerNow } from '../services/serverClock';
import { tellSignOuts } from '../services/signOuts';
import { socket } from '../services/socket';
import { dropAllTakes } from '../services/takes';
import { deviceTimeZone } from '../utils/deviceTimeZone';
import { isTransient } from '../utils/errors';
import { callFailed, socketConnected } from './connection';
import { serverEvent, signedIn, signedOut } from './events';
import { listen } from './listen';
import { refused } from './outbox';
import { dayEndedOffline, selectGate, selectMe } from './session';
import { forgetSession, refreshMe } from './sessionActions';
import { showError } from './toast';

const { me, changeProfile, service } = accountApi.endpoints;
const clockSet = serverEvent('clock:set');

listen({
  actionCreator: signedIn,
  // The subscription lasts until sign-out, so that the `Me` tag always refetches.
  effect: (_action, { dispatch }) => void dispatch(me.initiate()),
});

listen({
  predicate: (_action, state, before) =>
    selectGate(state) !== selectGate(before),
  effect: (_action, { getState }) => {
    const gate = selectGate(getState());
    socket.setSession(
      gate === 'member' || gate === 'setup' ? sessionToken() : undefined
    );
  },
});

// An app can stay open for weeks, so a zone is reported at each start and on each change.
let reportedZone: string | undefined;

listen({
  matcher: isAnyOf(signedIn, signedOut),
  effect: () => {
    reportedZone = undefined;
  },
});

listen({
  matcher: me.matchFulfilled,
  effect: async ({ payload }, { dispatch }) => {
    const timezone = deviceTimeZone();
    if (payload.status !== 'active' || timezone === reportedZone) return;
    reportedZone = timezone;
    if (payload.timezone === timezone) return;
    const { error } = await dispatch(
      changeProfile.initiate({ timezone }, { track: false })
    );
    if (error && isTransient(error)) reportedZone = undefined;
  },
});

listen({
  matcher: isAnyOf(service.matchFulfilled, socketConnected),
  effect: tellSignOuts,
});

// A recording must not wait for whoever signs in next.
listen({ actionCreator: signedOut, effect: dropAllTakes });

listen({
  actionCreator: callFailed,
  effect: ({ payload: error }, { dispatch, getState }) => {
    const gate = selectGate(getState());
    if (error.code === 'UNAUTHENTICATED' && gate !== 'signedOut') {
      void dispatch(forgetSession());
      dispatch(showError(error));
    } else if (error.code === 'SUSPENDED' && gate !== 'suspended') {
      dispatch(refreshMe());
    }
  },
});

listen({
  actionCreator: callFailed,
  effect: ({ payload: error }, { dispatch, getState }) => {
    const resetsAt = selectMe(getState())?.limits.resetsAt;
    const ended = resetsAt && Date.parse(resetsAt) <= serverNow();
    if (ended && error.code === 'OFFLINE') dispatch(dayEndedOffline());
  },
});

listen({
  matcher: isAnyOf(serverEvent('me:changed'), refused),
  effect: (_action, { dispatch }) => dispatch(refreshMe()),
});

listen({
  matcher: clockSet,
  effect: ({ payload }) => setServerNow(payload.now),
});

/** The times at which the server's answer about a member changes by itself. */
function deadlines(member: Me | null): string[] {
  return [
    member?.limits.resetsAt,
    member?.plusUntil,
    member?.suspendedUntil,
  ].filter(time => typeof time === 'string');
}

/** Changes with the day and the tier. A Plus that runs out moves no deadline. */
const period = (member: Me | null): string =>
  [...deadlines(member), member?.limits.knocksPerSpark].join();

listen({
  predicate: (_action, state, before) =>
    selectMe(state) !== selectMe(before) &&
    selectMe(state)?.id === selectMe(before)?.id &&
    period(selectMe(state)) !== period(selectMe(before)),
  effect: (_action, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Limits', 'Subscription']));
  },
});

listen({
  predicate: (action, state, before) =>
    clockSet(action) ||
    signedOut.match(action) ||
    selectMe(state) !== selectMe(before),
  effect: async (
    action,
    { dispatch, getState, delay, cancelActiveListeners }
  ) => {
    cancelActiveListeners();
    const member = selectMe(getState());
    if (!member) return;
    // A clock that was set may have jumped past a deadline.
    if (clockSet(action)) dispatch(refreshMe());
    const waits = deadlines(member).map(time => Date.parse(time) - serverNow());
    await delay(
      Math.min(HOUR_MS, ...waits.filter(ms => ms > -SECOND_MS)) + SECOND_MS
    );
    dispatch(refreshMe());
  },
});
