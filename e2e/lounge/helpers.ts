import { expect } from '@playwright/test';

export const signInAs = (page, { token, id }) =>
  page.addInitScript(
    session => localStorage.setItem('session', JSON.stringify(session)),
    { token, userId: id }
  );

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const author = page => page.getByTestId('moment').getByRole('heading');

export const ring = page => page.getByTestId('moment-ring');

export const players = page =>
  page.locator('video').evaluateAll(videos =>
    videos.map(({ paused, muted, currentTime }) => ({
      paused,
      muted,
      currentTime,
    }))
  );

export const playing = async page =>
  (await players(page)).filter(video => !video.paused && video.currentTime > 0);

export const untilPlaying = page =>
  expect
    .poll(async () => (await playing(page)).length, { timeout: 20_000 })
    .toBe(1);

/** Drags the picture up, as a finger does. */
export async function swipe(page, steps = 4) {
  await page.mouse.move(150, 520);
  await page.mouse.down();
  await page.mouse.move(150, 240, { steps });
  await page.mouse.up();
}

export const viewsLeft = async member =>
  (await member.get('/v1/me')).limits.viewsLeft;

/** The ids of the clips that the browser holds for playing offline. */
export const shelved = page =>
  page.evaluate(async () => {
    const keys = await (await caches.open('lounge')).keys();
    return keys.flatMap(key => /([^/]+)\/video$/.exec(key.url)?.[1] ?? []);
  });

/**
 * Runs in the page: notes in `window.moments` when each moment's video first
 * moved, and when another moment took its place.
 */
export function timeMoments() {
  const moments = (window.moments = []);
  const front = () => document.querySelector('[data-testid=moment]');
  document.addEventListener(
    'playing',
    ({ target, timeStamp }) => {
      const slide = front();
      if (!slide?.contains(target) || moments.at(-1)?.slide === slide) return;
      moments.push({ slide, video: target, began: timeStamp });
    },
    true
  );
  new MutationObserver(() => {
    const last = moments.at(-1);
    if (!last || last.lastedMs || last.slide === front()) return;
    last.lastedMs = performance.now() - last.began;
    last.endedAtSec = last.video.currentTime;
  }).observe(document, { subtree: true, attributes: true, childList: true });
}

/** The `nth` moment that `timeMoments` saw, once it has ended. */
export async function timedMoment(page, nth) {
  await page.waitForFunction(n => window.moments[n]?.lastedMs, nth, {
    timeout: 60_000,
    polling: 200,
  });
  return page.evaluate(n => {
    const { lastedMs, endedAtSec } = window.moments[n];
    return { lastedMs, endedAtSec };
  }, nth);
}
