import { sendKnock, sparkPair } from '../server/testing/knocks';
import { makeSparkTime, relayPids } from '../server/testing/live';
import { enter, partyRoom } from '../server/testing/rooms';
import { makeSpark, makeTeam } from '../server/testing/sparks';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import {
  capturedTracks,
  expectMoving,
  expectSound,
  tile,
  traffic,
  watchMedia,
} from './room';

const ANA = 'Sample Ana';
const BEN = 'Sample Ben';
const SMALL = { viewport: { width: 360, height: 640 } };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const tiles = page => page.getByTestId('tile');

async function watched(opening) {
  const page = await opening;
  await watchMedia(page);
  return page;
}

/** Two members who have both tapped Join, and see each other. */
async function meet(server, openAs, ana?) {
  ana ??= await server.signUp({ name: ANA });
  const ben = await server.signUp({ name: BEN });
  await makeSparkTime(server, ana, ben);
  const pages = await Promise.all(
    [ana, ben].map(member => watched(openAs(member)))
  );
  for (const page of pages) await button(page, 'Join').click();
  await expectMoving(pages[0], BEN);
  await expectMoving(pages[1], ANA);
  return { anaPage: pages[0], benPage: pages[1] };
}

/** Waits for a stretch in which `witness` sees `name` move and `count` does not. */
async function expectStill(count, witness, name) {
  const gained = async () => {
    const before = await count();
    await expectMoving(witness, name);
    return (await count()) - before;
  };
  await expect.poll(gained).toBe(0);
}

test('acceptance check 7: Accept puts both in a live room, where they see and hear each other', async ({
  server,
  openAs,
}) => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const [anaPage, benPage] = await Promise.all([
    watched(openAs(sender, '/sparks')),
    watched(openAs(recipient, '/knocks')),
  ]);
  await expect
    .poll(() => server.platform.realtime.isOnline(sender.id))
    .toBe(true);
  await sendKnock(server, sender, sparkId);
  await button(benPage, 'Accept').click();

  await test.step('the sender is taken in, and sends nothing before their tap', async () => {
    await expectMoving(anaPage, BEN);
    await expect(tile(benPage, ANA)).toHaveAccessibleName(
      `${ANA}, muted, camera off`
    );
    expect(await capturedTracks(anaPage)).toEqual([]);
    expect(await traffic(anaPage)).toMatchObject({ packetsOut: 0 });
    expect(await traffic(benPage)).toMatchObject({ audioIn: 0, videoIn: 0 });
    await shot(anaPage, 'room-go-live');
    await button(anaPage, 'Go live').click();
  });

  await test.step('frames and sound pass both ways', async () => {
    await expectMoving(benPage, ANA);
    for (const page of [anaPage, benPage]) {
      expect((await traffic(page)).framesDecoded).toBeGreaterThan(0);
      await expectSound(page);
    }
    await expect(tile(anaPage, BEN).getByTestId('speaking')).toBeVisible();
  });

  await test.step('mute and camera off really stop the media', async () => {
    const received = field => async () => (await traffic(benPage))[field];
    await button(anaPage, 'Turn camera off').click();
    await expectStill(received('videoIn'), anaPage, BEN);
    await expectSound(benPage);
    await button(anaPage, 'Mute').click();
    await expectStill(received('audioIn'), anaPage, BEN);
    expect(await capturedTracks(anaPage)).toEqual(['ended', 'ended']);
    await button(anaPage, 'Turn camera on').click();
    await expectMoving(benPage, ANA);
  });
});

test('an invited Spark is rung and joins; leaving twice ends every track', async ({
  server,
  openAs,
}) => {
  const ana = await server.signUp({ name: ANA });
  const cy = await server.signUp({ name: 'Sample Cy' });
  await makeSpark(server, ana, cy);
  const { anaPage, benPage } = await meet(server, openAs, ana);
  const cyPage = await watched(openAs(cy, '/sparks'));

  for (const visit of [1, 2]) {
    await button(anaPage, 'Invite').click();
    await button(anaPage, 'Invite Sample Cy').click();
    await expect(button(anaPage, 'Invited')).toBeVisible();
    await expect(
      shown(cyPage, `${ANA} invites you to Spark Time`)
    ).toBeVisible();
    if (visit === 1) {
      await shot(anaPage, 'room-invite');
      await shot(cyPage, 'room-ring');
    }
    await button(anaPage, 'Done').click();
    await expect(tile(benPage, 'Sample Cy')).toContainText('Not here yet');
    await button(cyPage, 'Join').click();
    await expectMoving(benPage, 'Sample Cy');
    await expectMoving(cyPage, ANA);
    await expectMoving(cyPage, BEN);
    await button(cyPage, 'Leave').click();
    await expect(tiles(benPage)).toHaveCount(2);
  }
  expect(await capturedTracks(cyPage)).toEqual(Array(4).fill('ended'));
});

test('a room outlasts a dead relay, a lost connection and a closed app', async ({
  server,
  openAs,
}) => {
  const { anaPage, benPage } = await meet(server, openAs);

  await test.step('the relay dies', async () => {
    const [pid] = relayPids();
    process.kill(pid, 'SIGKILL');
    const successors = () => relayPids().filter(next => next !== pid);
    await expect.poll(successors).toHaveLength(1);
    await expectMoving(anaPage, BEN);
    await expectMoving(benPage, ANA);
  });

  await test.step('muted, with the camera off, away for 10 s', async () => {
    await button(anaPage, 'Mute').click();
    await button(anaPage, 'Turn camera off').click();
    await goOffline(anaPage);
    await expect(shown(anaPage, "You're offline")).toBeVisible();
    await expect(tile(benPage, ANA)).toContainText('Reconnecting');
    await shot(anaPage, 'room-offline');
    await server.advance(10_000);
    await goOnline(anaPage);
    await expect(tile(benPage, ANA)).toHaveAccessibleName(
      `${ANA}, muted, camera off`
    );
    await expectMoving(anaPage, BEN);
    expect(await capturedTracks(anaPage)).toEqual(['ended', 'ended']);
  });

  await test.step('a second tab leaves the call to the first', async () => {
    const tab = await benPage.context().newPage();
    await tab.goto('/');
    await button(tab, 'Settings').click();
    await expect(button(tab, 'Sign out')).toBeVisible();
    await tab.close();
    await expectMoving(anaPage, BEN);
  });

  await test.step('the app is closed and opened again', async () => {
    const context = benPage.context();
    await benPage.close();
    await expect(tile(anaPage, BEN)).toContainText('Reconnecting');
    const reopened = await context.newPage();
    await reopened.goto('/');
    await button(reopened, 'Go live').click();
    await expectMoving(anaPage, BEN);
    await expect(tiles(anaPage)).toHaveCount(2);
    await expect(shown(anaPage, '2 of 6')).toBeVisible();
    await reopened.close();
  });

  await test.step('whoever stays away is removed after 30 s', async () => {
    await expect(tile(anaPage, BEN)).toContainText('Reconnecting');
    await server.advance(31_000);
    await expect(tiles(anaPage)).toHaveCount(1);
  });
});

test('with camera and microphone refused a member still watches, until the hour is up', async ({
  server,
  openAs,
}) => {
  const ana = await server.signUp({ name: ANA });
  const ben = await server.signUp({ name: BEN });
  await makeSparkTime(server, ana, ben);
  const openedAt = server.platform.clock.now().getTime();
  const anaPage = await openAs(ana, '/', SMALL);
  // Chromium's own refusal also hides loopback from WebRTC, which then needs a real network.
  await anaPage.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  const benPage = await watched(openAs(ben));
  for (const page of [anaPage, benPage]) await button(page, 'Join').click();
  await expect(
    shown(anaPage, "We can't use your camera or microphone")
  ).toBeVisible();
  await expectMoving(anaPage, BEN);

  await server.setClock(openedAt + 56 * 60_000);
  await expect(shown(anaPage, 'Spark Time ends in 4 minutes.')).toBeVisible();
  await shot(anaPage, 'room-refused');
  await server.advance(4 * 60_000);
  await expect(shown(benPage, 'This room has closed')).toBeVisible();
  expect(await capturedTracks(benPage)).toEqual(['ended', 'ended']);
  await shot(benPage, 'room-closed');
});

test('eight tiles fit a small phone, with partners side by side', async ({
  server,
  openAs,
}) => {
  await server.setClock('2040-01-01T21:00:00Z');
  const names = [
    ANA,
    BEN,
    'Sample Maximiliana Featherston',
    'عينة ليلى الحسن',
    'Sample Eli',
    'Sample Fay',
    'Sample Gus',
    'Sample Hal',
  ];
  const members = await Promise.all(names.map(name => server.signUp({ name })));
  const [me, ben, ...others] = members;
  const [gus, hal] = others.splice(-2);
  const roomId = await partyRoom(server, [me, ben, ...others]);
  const teamId = await makeTeam(server, gus, hal);
  await gus.post(`/v1/rooms/${roomId}/join`, { teamId });
  const devices = await Promise.all(
    [ben, gus, ...others].map(member => enter(member, roomId))
  );

  const page = await openAs(me, `/rooms/${roomId}`, SMALL);
  await button(page, 'Go live').click();
  devices[0].close();
  await expect(tile(page, 'Sample Hal')).toHaveAccessibleName(
    'Sample Hal, Team, Not here yet'
  );
  await expect(tiles(page)).toHaveCount(8);
  const [left, right] = await Promise.all(
    ['Sample Gus', 'Sample Hal'].map(name => tile(page, name).boundingBox())
  );
  expect(left.y).toBe(right.y);
  await expect(tile(page, 'You')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Leave')).toBeInViewport();
  await expectMoving(page, 'You');
  await shot(page, 'room-eight');
  devices.forEach(device => device.close());
});
