import { emptyLounge, meet, seedAuthors } from '../server/testing/lounge';
import { filmed, like, sparkedWith } from '../server/testing/sparks';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import { launchOptions } from './fixtures/chromium';
import {
  author,
  button,
  playing,
  ring,
  shelved,
  signInAs,
  untilPlaying,
  viewsLeft,
} from './lounge/helpers';

test.beforeEach(({ server }) => emptyLounge(server));

/** The viewer's next moments, in the order that their app will be given. */
const lineup = async viewer => (await viewer.get('/v1/lounge')).moments;

test('a browser that blocks sound plays muted, with a sound button', async ({
  server,
  playwright,
}) => {
  await seedAuthors(server, 2, { sample: 'city', durationSec: 10 });
  const options = launchOptions();
  options.args.push('--autoplay-policy=document-user-activation-required');
  const inBrowser = await playwright.chromium.launch(options);
  const viewer = await server.signUp();
  // Whatever looks into a page counts as a tap, the fixture's socket watch too.
  const page = await inBrowser.newPage();
  await signInAs(page, viewer);
  await page.goto(server.url);

  await expect.poll(() => viewsLeft(viewer)).toBe(59);
  await expect.poll(() => playing(page)).toMatchObject([{ muted: true }]);
  await expect(ring(page)).toHaveText(/^\d$/);
  await shot(page, 'lounge-muted');
  await button(page, 'Turn sound on').click();
  await expect.poll(() => playing(page)).toMatchObject([{ muted: false }]);
  await inBrowser.close();
});

test('the ring waits for a slow clip, and one that will not play costs no view', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 2);
  const viewer = await server.signUp();
  const [broken, good] = await lineup(viewer);
  const page = await openAs(viewer, 'about:blank');
  let answer;
  const asked = new Promise(resolve => (answer = resolve));
  await page.route(`**/${broken.clipId}/video.mp4*`, async route => {
    await asked;
    await route.fulfill({ contentType: 'video/mp4', body: 'not a video' });
  });
  await page.goto('/');

  await expect(author(page)).toHaveText(broken.author.displayName);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(ring(page)).toHaveText('10');
  answer();
  await expect(author(page)).toHaveText(good.author.displayName);
  await expect.poll(() => viewsLeft(viewer)).toBe(59);
  await expect.poll(() => lineup(viewer)).toEqual([]);
});

test('offline, saved clips play, a reported one never does, and a Like waits', async ({
  server,
  openAs,
}) => {
  const [viewer, fan] = await filmed(server, 2);
  await like(fan, await meet(fan, viewer));
  await meet(viewer, fan);
  await seedAuthors(server, 3);
  const [, reported, ...rest] = await lineup(viewer);
  const page = await openAs(viewer);
  await button(page, /^Pause/).click();
  await expect.poll(() => shelved(page)).toHaveLength(3);

  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await button(page, /^Like,/).click();
  await shot(page, 'lounge-offline');
  await button(page, 'Skip').click();
  await expect(author(page)).toHaveText(reported.author.displayName);
  await untilPlaying(page);
  await button(page, 'Report or block').click();
  await expect.poll(() => playing(page)).toEqual([]);
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();

  for (const moment of rest) {
    await expect(author(page)).toHaveText(moment.author.displayName);
    await untilPlaying(page);
    expect(await shelved(page)).not.toContain(reported.clipId);
    await button(page, 'Skip').click();
  }
  await expect(page.getByText('No more saved clips')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => sparkedWith(viewer)).toEqual([fan.id]);
  await expect.poll(() => viewsLeft(viewer)).toBe(56);
});

test('a start with no server plays saved clips, less anyone blocked since', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 3);
  const viewer = await server.signUp();
  const [, blocked, kept] = await lineup(viewer);
  const page = await openAs(viewer);
  await untilPlaying(page);
  await button(page, /^Pause/).click();
  await expect.poll(() => shelved(page)).toHaveLength(2);
  await viewer.post('/v1/blocks', { userId: blocked.author.id });
  await expect.poll(() => shelved(page)).toEqual([kept.clipId]);

  // A browser needs the server for the app itself, which a phone has installed.
  await page.route(/\/(v1|media|health)\b/, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(author(page)).toHaveText(kept.author.displayName);
  await untilPlaying(page);
});
