import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { useLike } from '../../../hooks/useLike';
import { aMe, renderScreen, settle, someLimits } from '../../../testing';
import { aSpark, aTeam, sparkPage } from '../../../testing/sparks';
import { Button } from '../../components/Button';
import { SparkCelebration } from '../../components/sparks/SparkCelebration';
import { DuoSwitch } from '../../components/teams/DuoSwitch';
import { TeamScreen } from '../TeamScreen';

const LIKE = 'POST /v1/likes';
const team = aTeam('Sample Bo');
const me = aMe({ team });

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

function Liking() {
  const like = useLike();
  return (
    <>
      <DuoSwitch />
      <Button label='Like' onPress={() => like({ clipId: randomUUID() })} />
      <SparkCelebration />
    </>
  );
}

const answering = (...sparks) => ({ [LIKE]: { sparks, limits: someLimits() } });
const teamIdsSent = app => app.http.callsTo(LIKE).map(call => call.body.teamId);

it('Likes as the Team unless on Solo, and a new Team starts on Duo', async () => {
  const app = await renderScreen(Liking, { me, routes: answering() });
  await press('Like');
  await press('Solo', 'radio');
  await press('Like');

  const next = aTeam('Sample Cy');
  app.http.routes['GET /v1/me'] = { ...me, team: next };
  await app.emit('me:changed', {});
  await settle();
  await press('Like');
  expect(teamIdsSent(app)).toEqual([team.id, undefined, next.id]);
});

it('never turns a queued Team Like into a Like of another Team, or a solo one', async () => {
  const app = await renderScreen(Liking, { me });
  await app.goOffline();
  await press('Like');

  app.http.routes['GET /v1/me'] = { ...me, team: aTeam('Sample Cy') };
  app.http.routes[LIKE] = { code: 'NO_TEAM', message: '' };
  await app.goOnline();
  expect(screen.getByText('That Team has ended.')).toBeTruthy();
  await settle(30_000);
  expect(teamIdsSent(app)).toEqual([team.id]);
});

it('celebrates everyone newly linked together, and only once', async () => {
  const sparks = ['Sample Cy', 'Sample Di'].map(name =>
    aSpark(name, { alongside: team.partner })
  );
  const app = await renderScreen(Liking, { me, routes: answering(sparks[0]) });
  await press('Like');
  for (const spark of sparks) await app.emit('spark:new', spark);
  expect(
    screen.getByText('You and Sample Bo sparked with Sample Cy and Sample Di.')
  ).toBeTruthy();

  await press('Say hello to Sample Di');
  await app.emit('spark:new', sparks[1]);
  expect(screen.queryByTestId('spark-celebration')).toBeNull();
  expect(app.navigated).toMatchObject([
    { name: 'Chat', params: { sparkId: sparks[1].id } },
  ]);
});

it('says when an invitation has gone stale, and removes it', async () => {
  const invitation = aTeam('Sample Bo', { status: 'invited', incoming: true });
  const app = await renderScreen(TeamScreen, {
    routes: {
      'GET /v1/teams': { teams: [invitation] },
      'GET /v1/sparks': sparkPage(),
      'POST /v1/teams/:id/accept': { code: 'NO_TEAM', message: '' },
    },
  });
  expect(screen.getByText(/Sample Bo can Like people/)).toBeTruthy();
  app.http.routes['GET /v1/teams'] = { teams: [] };
  await press(/^Accept/);
  await settle();
  expect(screen.getByText('That invitation is no longer open.')).toBeTruthy();
  expect(screen.queryByText('Sample Bo invited you')).toBeNull();
});

it("reports a partner in the Team's Spark, though the list does not hold it", async () => {
  const app = await renderScreen(TeamScreen, {
    me: aMe({ team: { ...team, sparkId: 'spark' } }),
    routes: { 'GET /v1/sparks': sparkPage() },
  });
  await press('Report Sample Bo');
  expect(app.navigated).toMatchObject([
    { name: 'Report', params: { contextType: 'message', contextId: 'spark' } },
  ]);
});
