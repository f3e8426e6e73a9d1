import { expect, shot, test } from './fixtures';

test('the first load is at most 700 KB of script, all from our own server', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp());
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.toJSON())
  );
  const bytes = loaded
    .filter(({ initiatorType }) => initiatorType === 'script')
    .reduce((sum, script) => sum + script.encodedBodySize, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(700_000);
  expect(loaded.filter(({ name }) => !name.includes(server.url))).toEqual([]);
});

test('an unknown address opens the Lounge, in a column on a wide window', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/no/such/page', {
    viewport: { width: 1280, height: 800 },
  });
  const lounge = page.getByTestId('lounge');
  await expect(lounge).toBeVisible();
  expect(await lounge.boundingBox()).toMatchObject({ x: 400, width: 480 });
  await shot(page, 'wide');
});
