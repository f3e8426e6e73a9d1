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
  await seedAuthors(server, 6, { sample: 'city', durationSec: 10 });
  const options = launchOptions();
  options.args.push('--autoplay-policy=document-user-activation-required');
  const inBrowser = await playwright.chromium.launch(options);
  const viewer = await server.signUp();
  // Whatever looks into a page counts as a tap, the fixture's socket watch too.
  const page = await inBrowser.newPage();
  await signInAs(page, viewer);
  await page.goto(server.url);

  await expect.poll(() => viewsLeft(viewer)).toBeLessThan(60);
  await expect.poll(() => playing(page)).toMatchObject([{ muted: true }]);
  await expect(ring(page)).toHaveText(/^\d$/);
  await shot(page, 'lounge-muted');
  await button(page, 'Unmute').click();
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
  // The first clip streams, so it stays on screen offline only once it has begun.
  await expect(page.getByText('59 clips left')).toBeVisible();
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

test('a cold start with no network plays saved clips, less anyone blocked since', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 3);
  const viewer = await server.signUp();
  const [, blocked, kept] = await lineup(viewer);
  const first = await openAs(viewer, '/', { serviceWorkers: 'allow' });
  await untilPlaying(first);
  await button(first, /^Pause/).click();
  await expect.poll(() => shelved(first)).toHaveLength(2);
  await viewer.post('/v1/blocks', { userId: blocked.author.id });
  await expect.poll(() => shelved(first)).toEqual([kept.clipId]);
  await first.waitForFunction(() => navigator.serviceWorker.controller);

  const context = first.context();
  await goOffline(first);
  const devtools = await context.newCDPSession(first);
  await devtools.send('Network.clearBrowserCache');
  await first.close();
  const page = await context.newPage();
  await page.goto('/');
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(author(page)).toHaveText(kept.author.displayName);
  await untilPlaying(page);
  const [worker] = context.serviceWorkers();
  await expect(worker.evaluate(() => fetch('/health'))).rejects.toThrow(
    'Failed to fetch'
  );

  const stored = await page.evaluate(async () => {
    const names = (await caches.keys()).filter(name => name !== 'lounge');
    const lists = names.map(async name => (await caches.open(name)).keys());
    return (await Promise.all(lists)).flat().map(key => key.url);
  });
  expect(stored.filter(url => !/\.(html|js|ttf)\b/.test(url))).toEqual([]);

  // With a server again, its build wins over the stored one, and its fault does not.
  await goOnline(page);
  await context.route('/', route => route.fulfill({ status: 502 }));
  await page.goto('/');
  await expect(button(page, 'Settings')).toBeVisible();
  await context.route('/', route =>
    route.fulfill({ contentType: 'text/html', body: 'The next build' })
  );
  await page.goto('/');
  await expect(page.getByText('The next build')).toBeVisible();
});

test('with reduced motion the ring steps, and the next clip comes with no slide', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 2);
  const viewer = await server.signUp();
  const [, next] = await lineup(viewer);
  const page = await openAs(viewer, 'about:blank', { reducedMotion: 'reduce' });
  await page.addInitScript(() => {
    const seen = (window.seen = { steps: new Set(), tops: new Set() });
    (function look() {
      const arc = document.querySelector(
        '[data-testid=moment-ring] circle[stroke-dashoffset]'
      );
      const drawn = name => parseFloat(arc.getAttribute(`stroke-dash${name}`));
      if (arc)
        seen.steps.add(+((10 * drawn('offset')) / drawn('array')).toFixed(2));
      const slide = document.querySelector('[data-testid=moment]');
      if (slide) seen.tops.add(slide.getBoundingClientRect().top / innerHeight);
      requestAnimationFrame(look);
    })();
  });
  await page.goto('/');
  await page.waitForFunction(() => window.seen.steps.size > 1);
  await button(page, 'Skip').click();
  await expect(author(page)).toHaveText(next.author.displayName);
  await expect(page.getByTestId('moment')).toBeInViewport({ ratio: 0.99 });
  await untilPlaying(page);

  const seen = await page.evaluate(() =>
    Object.values(window.seen).flatMap(values => [...values])
  );
  expect(seen.filter(value => !Number.isInteger(value))).toEqual([]);
});
