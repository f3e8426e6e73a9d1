import { buyPlus } from '../server/testing/client';
import { giveClip } from '../server/testing/clips';
import { emptyLounge, seedAuthors, watch } from '../server/testing/lounge';
import { filmed, like, makeTeam } from '../server/testing/sparks';
import { expect, shot, test } from './fixtures';
import {
  author,
  button,
  players,
  playing,
  ring,
  swipe,
  timedMoment,
  timeMoments,
  untilPlaying,
  viewsLeft,
} from './lounge/helpers';

const SMALL = { viewport: { width: 360, height: 640 } };

test.beforeEach(async ({ server }) => {
  await emptyLounge(server);
  await server.setClock('2031-03-10T20:30:00Z');
});

test('acceptance check 2: a clip advances after 10 s, and after 20 s with Plus', async ({
  server,
  openAs,
}) => {
  async function firstMoment(viewer, durationSec) {
    const friend = await server.signUp();
    await giveClip(server, friend, { durationSec });
    const { code } = await friend.post('/v1/share-link');
    const page = await openAs(viewer, 'about:blank');
    await page.addInitScript(timeMoments);
    await page.goto(`/?share=${code}`);
    await expect(author(page)).toHaveText(friend.name);
    const timing = await timedMoment(page, 0);
    await expect(author(page)).not.toHaveText(friend.name);
    await page.close();
    return timing;
  }
  await seedAuthors(server, 3);
  const [cut, looped] = await Promise.all([
    firstMoment(await server.signUp(), 20),
    firstMoment(await server.signUp({ plus: true }), 3),
  ]);

  // Loose above, as a busy machine stalls video; the bench holds it to 150 ms.
  expect(cut.lastedMs).toBeGreaterThan(9500);
  expect(cut.endedAtSec).toBeLessThan(12);
  expect(looped.lastedMs).toBeGreaterThan(19_500);
  expect(looped.lastedMs).toBeLessThan(26_000);
});

test('acceptance check 3: the 60th clip is followed by the upsell, which lifts at midnight', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 70);
  const viewer = await server.signUp({ name: 'Sample Ana' });
  await watch(viewer, 59);
  const page = await openAs(viewer, '/', SMALL);
  await untilPlaying(page);
  await expect(page.getByText('0 clips left')).toBeVisible();

  await swipe(page);
  await expect(page.getByText("You've seen today's 60 clips")).toBeVisible();
  await expect(
    page.getByText(/return at midnight, in 3\sh\s\d+\smin/)
  ).toBeVisible();
  await expect(button(page, 'Get Plus')).toBeVisible();
  expect(await players(page)).toEqual([]);
  await expect.poll(() => viewsLeft(viewer)).toBe(0);
  await shot(page, 'lounge-upsell');

  await server.setClock('2031-03-10T23:59:59Z');
  await untilPlaying(page);
  await expect(page.getByText('59 clips left')).toBeVisible();
});

test('acceptance check 5: with 50 Likes used, Like is disabled and says why', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 70, { sample: 'balloon', durationSec: 10 });
  const [viewer] = await filmed(server, 1, { name: 'Sample Ana' });
  for (const moment of await watch(viewer, 49)) await like(viewer, moment);
  const page = await openAs(viewer);
  await button(page, 'Like, 1 left').click();
  await expect(button(page, 'Liked')).toBeVisible();
  await button(page, 'Skip').click();

  await expect(button(page, 'Like, 0 left')).toBeDisabled();
  await expect(
    page.getByText(/used today's 50 Likes. More in 3\sh/)
  ).toBeVisible();
  await button(page, /^Pause/).click();
  await shot(page, 'lounge-like-limit');

  // Plus raises the limit at once, and lengthens the next moment, not this one.
  await buyPlus(viewer);
  await expect(button(page, 'Like, 50 left')).toBeEnabled();
  expect(Number(await ring(page).innerText())).toBeLessThanOrEqual(10);
  await page.keyboard.press('ArrowDown');
  await expect(ring(page)).toHaveText(/^(20|1[1-9])$/);
});

test('ten quick swipes leave one of the same three players playing, and cost a view each', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 30);
  const viewer = await server.signUp();
  const page = await openAs(viewer);
  await untilPlaying(page);
  const pool = await page.locator('video').elementHandles();
  const seen = new Set();
  for (let turn = 0; turn < 10; turn += 1) {
    const name = await author(page).innerText();
    seen.add(name);
    await swipe(page);
    await expect(author(page)).not.toHaveText(name);
  }
  await untilPlaying(page);
  await expect(page.getByTestId('moment')).toBeInViewport({ ratio: 0.99 });
  expect(await players(page)).toHaveLength(3);
  for (const video of pool) expect(await video.isVisible()).toBe(true);
  expect(seen.size).toBe(10);
  await expect.poll(() => viewsLeft(viewer)).toBe(49);
});

test('the moment waits, in silence, on another screen and in the background', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 3, { sample: 'sunset', durationSec: 10 });
  const viewer = await server.signUp();
  const page = await openAs(viewer, 'about:blank');
  await page.clock.install();
  await page.goto('/');
  await expect(ring(page)).toHaveText(/^\d$/);
  const name = await author(page).innerText();

  await button(page, 'Sparks').click();
  await expect.poll(() => players(page)).toEqual([]);
  await page.clock.fastForward(15_000);
  await button(page, 'Back').click();
  await untilPlaying(page);
  expect((await playing(page))[0].currentTime).toBeGreaterThan(0.9);

  const setVisibility = value =>
    page.evaluate(state => {
      const property = { value: state, configurable: true };
      Object.defineProperty(document, 'visibilityState', property);
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await expect.poll(() => playing(page)).toEqual([]);
  await page.clock.fastForward(15_000);
  await setVisibility('visible');
  await untilPlaying(page);

  await expect(author(page)).toHaveText(name);
  expect(await viewsLeft(viewer)).toBe(59);
});

test('a Team with long names fits a small phone, and Like asks for a clip first', async ({
  server,
  openAs,
}) => {
  const pair = await filmed(server, 2);
  await pair[0].patch('/v1/me', {
    displayName: 'Sample Wolfeschlegelsteinhause',
    gender: 'Non-binary',
    interest: 'Sea swimming, old films and very hot curry',
  });
  await pair[1].patch('/v1/me', { displayName: 'عينة عبد الرحمن بن محمد' });
  await makeTeam(server, ...pair);
  const [viewer, partner] = await server.members(2, { name: 'Sample Ana' });
  await makeTeam(server, viewer, partner);
  const { code } = await pair[0].post('/v1/share-link');

  const page = await openAs(viewer, `/?share=${code}`, SMALL);
  await button(page, /^Pause/).click();
  await expect(page.getByTestId('team-badge')).toContainText('عينة');
  await shot(page, 'lounge-small');

  await button(page, /^Like,/).click();
  await expect(page.getByText('Record your clip first')).toBeVisible();
  await button(page, 'Not now').click();
  await button(page, 'Skip').click();
  await expect(
    page.getByText('No new clips now — check back soon')
  ).toBeVisible();
  await shot(page, 'lounge-empty');
});

test('a share link that is opened signed out leads, after sign-up, to its owner', async ({
  server,
  openAs,
}) => {
  await seedAuthors(server, 50);
  const [friend] = await filmed(server, 1, { name: 'Sample Bo' });
  const theirs = await openAs(friend, '/team');
  await button(theirs, 'Make my link').click();
  const link = await theirs.getByTestId('share-link').innerText();
  await shot(theirs, 'share-link');

  const page = await openAs(null, link);
  const fill = (name, text) => page.getByRole('textbox', { name }).fill(text);
  await page.getByRole('radio', { name: 'Email' }).click();
  await fill('Email address', 'invited@example.com');
  for (const name of ['Send code', 'Fill in', 'Continue']) {
    await button(page, name).click();
  }
  await fill('Day', '1');
  await fill('Month', '2');
  await fill('Year', '1999');
  await button(page, 'Continue').click();
  await fill('Display name', 'Sample Cy');
  for (const name of ['Continue', 'I agree', 'Close']) {
    await button(page, name).click();
  }
  await expect(author(page)).toHaveText('Sample Bo');
  await expect(page).not.toHaveURL(/share/);

  await button(theirs, 'Turn off link').click();
  await button(theirs, 'Turn off').click();
  await expect(button(theirs, 'Make my link')).toBeVisible();
  await page.goto(link);
  await expect(page.getByText(/That link has no clip for you/)).toBeVisible();
});
