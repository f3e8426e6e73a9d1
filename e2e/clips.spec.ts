import { expect, goOffline, goOnline, shot, test } from './fixtures';
import { launchOptions } from './fixtures/chromium';
import { record } from './recorder';
import { button } from './sparks';

async function liveClip(member) {
  await expect
    .poll(async () => (await member.get('/v1/me')).clip?.status, {
      timeout: 90_000,
    })
    .toBe('live');
  return (await member.get('/v1/me')).clip;
}

/** Answers with a count of the page's camera and microphone tracks that are on. */
async function watchTracks(page) {
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    const tracks = ((window as any).tracks = []);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await open(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
  });
  return () =>
    page.evaluate(
      () =>
        (window as any).tracks.filter(track => track.readyState === 'live')
          .length
    );
}

test('a recording survives being offline, goes live and plays', async ({
  server,
  openAs,
}) => {
  const member = await server.signUp();
  const page = await openAs(member, '/record');
  await expect(button(page, 'Start recording')).toBeEnabled();
  await shot(page, 'recorder');
  await record(page);
  await expect
    .poll(() => page.locator('video[src^=blob]').evaluate(v => v.currentTime))
    .toBeGreaterThan(0);
  await shot(page, 'recorder-preview');

  await goOffline(page);
  await button(page, 'Use this clip').click();
  await expect(
    page.getByRole('alert').filter({ hasText: "You're offline" })
  ).toBeVisible();
  await shot(page, 'recorder-offline');
  await goOnline(page);

  const { promise: seen, resolve } = deferred();
  await page.route('**/v1/clips?*', async route => {
    await seen;
    await route.continue();
  });
  await button(page, 'Retry').click();
  await expect(
    page.getByRole('progressbar', { name: 'Uploading' })
  ).toBeVisible();
  await expect(
    page.getByTestId('take-thumbnail').locator('video')
  ).not.toHaveJSProperty('videoWidth', 0);
  await shot(page, 'recorder-uploading');
  resolve();
  await expect(page).not.toHaveURL(/record/);

  const clip = await liveClip(member);
  const played = await page.evaluate(async url => {
    const video = Object.assign(document.createElement('video'), {
      src: url,
      muted: true,
    });
    await video.play();
    return { width: video.videoWidth, seconds: video.duration };
  }, clip.videoUrl);
  expect(played.width).toBeGreaterThan(0);
  expect(played.seconds).toBeCloseTo(clip.durationSec, 0);
});

function deferred() {
  let resolve;
  return { promise: new Promise(done => (resolve = done)), resolve };
}

test('going back 3 s into a recording asks, spends nothing and frees the camera', async ({
  server,
  openAs,
}) => {
  const member = await server.signUp();
  const page = await openAs(member, '/health');
  const tracksOn = await watchTracks(page);
  await page.goto('/record');
  await button(page, 'Flip camera').click();
  await button(page, 'Start recording').dblclick();
  await expect(page.getByText(/^[3-9] \/ 10 s$/)).toBeVisible();
  expect(await tracksOn()).toBe(2);
  await button(page, 'Close').click();
  await expect(page.getByText('Discard this recording?')).toBeVisible();
  await shot(page, 'recorder-discard');
  await button(page, 'Discard').click();
  await expect(page).not.toHaveURL(/record/);
  await expect.poll(tracksOn).toBe(0);
  expect((await member.get('/v1/me')).clip).toBeUndefined();

  await page.goto('/record');
  await record(page);
  await expect.poll(tracksOn).toBe(0);
  await button(page, 'Retake').click();
  await button(page, 'Keep it').click();
  await button(page, 'Use this clip').click();
  expect((await liveClip(member)).durationSec).toBeGreaterThanOrEqual(1);
});

test('the Plus recorder marks the first 10 s, and stops by itself at 20', async ({
  server,
  openAs,
}) => {
  const member = await server.signUp({ plus: true });
  const page = await openAs(member, '/record', {
    viewport: { width: 360, height: 640 },
  });
  await expect(
    page.getByText('Everyone sees the first 10 seconds')
  ).toBeVisible();
  await button(page, 'Start recording').click();
  await expect(
    page.getByText('Only Plus members see this part.')
  ).toBeVisible();
  await shot(page, 'recorder-plus');
  await button(page, 'Use this clip').click();
  await expect(page).not.toHaveURL(/record/);
  expect((await member.get('/v1/me')).clip.durationSec).toBeGreaterThan(18);
});

test('a refused camera is explained, with the way to its setting', async ({
  server,
  openAs,
  playwright,
}) => {
  const inBrowser = await playwright.chromium.launch(
    launchOptions({ denyCamera: true })
  );
  try {
    const page = await openAs(await server.signUp(), '/record', { inBrowser });
    await expect(page.getByText('Camera and microphone are off')).toBeVisible();
    await button(page, 'Open Settings').click();
    await expect(page.getByText('left of the address bar')).toBeVisible();
    await shot(page, 'recorder-refused');
    await button(page, 'Close').click();
    await expect(page).not.toHaveURL(/record/);
  } finally {
    await inBrowser.close();
  }
});
