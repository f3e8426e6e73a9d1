import { DAY_MS, MINUTE_MS } from '@lvm/core';
import { sparkPair } from '../server/testing/knocks';
import { meet } from '../server/testing/lounge';
import {
  decide,
  newModerator,
  queueOf,
  report,
} from '../server/testing/safety';
import { expect, shot, test } from './fixtures';
import { record } from './recorder';
import { button, named } from './sparks';

/** A store whose every renewal fails. */
const store = {
  verify: async (providerRef, now) => ({
    providerRef,
    plan: 'monthly',
    status: 'active',
    currentPeriodEnd: new Date(now.getTime() + DAY_MS),
  }),
  refresh: async known => ({ ...known, status: 'past_due' }),
};

test.use({ serverOptions: { parts: { scorer: async () => 0.8, store } } });

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('a sender follows a Knock through review, a long wait and its expiry', async ({
  server,
  openAs,
}) => {
  const moderator = await newModerator(server);
  const { sender, recipient, sparkId } = await sparkPair(server);
  const page = await openAs(sender, `/sparks/${sparkId}`);
  await button(page, 'Knock Knock · 1 left today').click();
  await record(page);
  await button(page, 'Send').click();
  await expect(shown(page, 'Your clip is being checked')).toBeVisible();
  await shot(page, 'knock-review');
  expect((await recipient.get('/v1/knocks')).knocks).toEqual([]);

  const [held] = await queueOf(moderator);
  await decide(moderator, held.id, 'dismiss');
  await expect(shown(page, 'Sample Ben has your Knock Knock')).toBeVisible();
  await server.advance(3 * MINUTE_MS);
  await expect(button(page, 'Wait with camera on')).toBeVisible();
  await shot(page, 'knock-resting');

  await server.advance(DAY_MS);
  await expect(shown(page, 'This Knock Knock has expired.')).toBeVisible();
  await shot(page, 'knock-expired');
});

test('a member with three reports is told of the review, the pause and the removal', async ({
  server,
  openAs,
}) => {
  await server.setClock('2030-05-01T20:30:00Z');
  const moderator = await newModerator(server);
  const [ana, ...reporters] = await named(server, 'Ana', 'Bo', 'Cy', 'Di');
  const page = await openAs(ana);
  const reports = [];
  for (const reporter of reporters) {
    await meet(reporter, ana);
    reports.push(await report(reporter, ana, { clip: ana.clipId }));
  }
  await expect(shown(page, 'Your clip is under review')).toBeVisible();
  await shot(page, 'own-clip-review');
  await page.getByRole('button', { name: /^Party/ }).click();
  await expect(shown(page, 'Party Time is paused for you')).toBeVisible();
  await shot(page, 'party-paused');

  await decide(moderator, reports[0].id, 'remove');
  await expect(button(page, 'Join')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Your clip was removed')).toBeVisible();
  await shot(page, 'own-clip-removed');
});

test('a renewal that fails shows as past due, with the free limits', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/plus');
  await button(page, 'Get Plus Monthly').click();
  await expect(shown(page, '100 of 100 Likes left today')).toBeVisible();
  await server.advance(2 * DAY_MS);
  await expect(shown(page, 'Payment is past due')).toBeVisible();
  await expect(shown(page, '50 of 50 Likes left today')).toBeVisible();
  await shot(page, 'plus-past-due');
});
