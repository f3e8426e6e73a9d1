import { sparksApi } from '../../services/api/sparks';
import { aSpark, sparkPage } from '../../testing/sparks';
import { settle, startApp } from '../../testing/startApp';
import { selectUncelebrated } from '../celebration';

const made = (name, day, fields = {}) =>
  aSpark(name, { createdAt: `2030-01-0${day}T12:00:00.000Z`, ...fields });

/** Starts the app, as `me` if it ran before, and reads the list. */
async function open(sparks, me) {
  const routes = { 'GET /v1/sparks': sparkPage(...sparks) };
  const app = await startApp(
    me ? { me: null, routes: { ...routes, 'GET /v1/me': me } } : { routes }
  );
  app.store.dispatch(sparksApi.endpoints.sparkList.initiate());
  await settle();
  return app;
}

const waiting = app =>
  selectUncelebrated(app.store.getState()).map(s => s.other.displayName);

test('a Spark made while the app was closed is celebrated, once', async () => {
  const [old, offPage] = [made('Old', 3), made('From a later page', 1)];
  const first = await open([old]);
  expect(waiting(first)).toEqual([]);

  const lastMessage = { senderId: first.me.id };
  const all = [
    made('New', 4),
    made('Greeted', 5, { lastMessage }),
    offPage,
    old,
  ];
  expect(waiting(await open(all, first.me))).toEqual(['New']);
  expect(waiting(await open(all, first.me))).toEqual([]);
});

test('the very first Spark is celebrated, but not one that an event already brought', async () => {
  const [heard, missed] = [made('Heard', 1), made('Missed', 2)];
  const first = await open([]);
  await first.emit('spark:new', heard);
  await settle();
  expect(waiting(await open([missed, heard], first.me))).toEqual(['Missed']);
});
