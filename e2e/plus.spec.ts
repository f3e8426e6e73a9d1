import { DAY_MS } from '@lvm/core';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import { enlargeText } from './fixtures/largeText';

const button = (page, name) => page.getByRole('button', { name });

test('acceptance check 12: buying monthly Plus shows it active with its renewal date and 100 Likes', async ({
  server,
  openAs,
}) => {
  await server.setClock('2030-03-10T12:00:00Z');
  const page = await openAs(await server.signUp());
  await expect(page.getByText('50 Likes left')).toBeVisible();
  await button(page, /^Plus/).click();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await expect(page.getByText('Renews at $9.99 a month')).toBeVisible();
  await shot(page, 'plus-plans');
  await page.setViewportSize({ width: 360, height: 640 });
  const undo = await enlargeText(page, 2);
  const price = await page.getByText('$23.99').boundingBox();
  expect(price.height, 'a price stays on one line').toBeLessThan(50);
  await undo();
  await button(page, 'Get Plus Monthly').click();

  await expect(page.getByText('Plus is active')).toBeVisible();
  await expect(page.getByText('Renews on 10 Apr 2030')).toBeVisible();
  await expect(page.getByText('100 of 100 Likes left today')).toBeVisible();
  await shot(page, 'plus-active');
  await button(page, 'Back').click();
  await expect(page.getByText('100 Likes left', { exact: true })).toBeVisible();
});

test('Plus renews, is restored, and after cancelling lasts to the end of its period', async ({
  server,
  openAs,
}) => {
  await server.setClock('2031-03-10T12:00:00Z');
  const page = await openAs(await server.signUp(), '/plus');
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('nothing to restore')).toBeVisible();
  await page.getByRole('radio', { name: /Weekly/ }).click();
  await button(page, 'Get Plus Weekly').click();
  await expect(page.getByText('Renews on 17 Mar 2031')).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('Your purchase is restored.')).toBeVisible();

  await server.advance(8 * DAY_MS);
  await expect(page.getByText('Renews on 24 Mar 2031')).toBeVisible();
  await button(page, 'Cancel subscription').click();
  await shot(page, 'plus-cancel');
  await button(page.getByRole('dialog'), 'Cancel subscription').click();
  await expect(page.getByText('Ends on 24 Mar 2031')).toBeVisible();
  await server.advance(7 * DAY_MS);
  await expect(page.getByText('Plus has ended')).toBeVisible();
  await expect(page.getByText('50 of 50 Likes left today')).toBeVisible();
  await shot(page, 'plus-ended');
});

test('a receipt that could not be sent is confirmed on reconnect', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/plus');
  await expect(button(page, 'Get Plus Monthly')).toBeEnabled();
  await page.route('**/v1/subscription', route => route.abort());
  await button(page, 'Get Plus Monthly').click();
  await expect(page.getByText('Your purchase is saved')).toBeVisible();
  await goOffline(page);
  await page.unroute('**/v1/subscription');
  await goOnline(page);
  await expect(page.getByText('Plus is active')).toBeVisible();
});
