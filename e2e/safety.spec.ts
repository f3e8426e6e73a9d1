import { DAY_MS } from '@lvm/core';
import { codeOf } from '../server/testing/client';
import { giveClip } from '../server/testing/clips';
import { sendKnock } from '../server/testing/knocks';
import { meet } from '../server/testing/lounge';
import {
  enter,
  newModerator,
  openParty,
  queueOf,
  suspend,
} from '../server/testing/safety';
import { makeSpark, makeTeam } from '../server/testing/sparks';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import { expectMoving, tile, traffic, watchMedia } from './room';

test.use({ serverOptions: { parts: { scorer: async () => 0.1 } } });

const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
const text = (page, words) => page.getByText(words).filter({ visible: true });

async function itemAbout(moderator, member) {
  return (await queueOf(moderator)).find(item => item.subject.id === member.id);
}

test('acceptance check 8: a report in Spark Time is stored open and hides the member everywhere', async ({
  server,
  openAs,
}) => {
  const moderator = await newModerator(server);
  const ana = await server.signUp({ name: 'Sample Ana' });
  const ben = await server.signUp({ name: 'Sample Ben' });
  const cleo = await server.signUp({ name: 'Sample Cleo' });
  await giveClip(server, ben);
  await giveClip(server, cleo);
  const partyId = await openParty(server);
  await makeTeam(server, ana, ben);
  const [{ id: sparkId }] = (await ana.get('/v1/sparks')).sparks;
  await sendKnock(server, ben, sparkId);
  const knock = await sendKnock(server, ana, sparkId);
  await ben.post(`/v1/knocks/${knock.id}/accept`);
  // Cleo stays in view, which shows that only the two are cut off.
  await makeSpark(server, ben, cleo);

  const page = await openAs(ana, '/sparks');
  const bens = await openAs(ben, '/knocks');
  for (const each of [page, bens]) {
    await watchMedia(each);
    await button(each, /^Join/).first().click();
  }
  await expectMoving(page, 'Sample Ben');
  await expectMoving(bens, 'Sample Ana');

  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByLabel('Note (optional)').fill('Kept shouting at me');
  await shot(page, 'report-in-room');
  await button(page, 'Send report').click();
  await expect(
    text(page, "Thanks for your report. You won't see Sample Ben again.")
  ).toBeVisible();

  await expect
    .poll(() => itemAbout(moderator, ben))
    .toMatchObject({
      report: {
        reason: 'harassment',
        note: 'Kept shouting at me',
        contextType: 'room',
      },
      room: {
        roster: ['Sample Ana', 'Sample Ben'],
        stillUrl: expect.any(String),
      },
    });
  await expect(tile(page, 'Sample Ben')).toHaveCount(0);
  await expect(tile(bens, 'Sample Ana')).toHaveCount(0);
  for (const each of [page, bens]) {
    await expect(tile(each, 'You')).toBeVisible();
    // While this page sends 50 more packets, none arrives.
    await expect(async () => {
      const before = await traffic(each);
      await expect
        .poll(async () => (await traffic(each)).packetsOut, {
          intervals: [100],
        })
        .toBeGreaterThan(before.packetsOut + 50);
      const { audioIn, videoIn } = await traffic(each);
      expect([audioIn, videoIn]).toEqual([before.audioIn, before.videoIn]);
    }).toPass();
  }

  await button(page, 'Leave').click();
  await expect(text(page, 'No Sparks yet')).toBeVisible();
  await bens.close();
  await enter(partyId, ben);
  await page.goto('/');
  await expect(page.getByTestId('moment')).toContainText('Sample Cleo');
  await button(page, 'Skip').click();
  await expect(text(page, /No new clips now/)).toBeVisible();
  for (const [name, loaded] of [
    ['Knock Knocks', /No one at the door/],
    ['Team', /A partner is one of your Sparks/],
    ['Party Time', /^Join/],
  ]) {
    await button(page, name).click();
    await expect(text(page, loaded).first()).toBeVisible();
    await expect(text(page, 'Sample Ben')).toHaveCount(0);
    await button(page, 'Back').click();
  }
  expect(await meet(ana, ben)).toBeUndefined();
});

test('a report made offline is sent on reconnect; Block and Unblock work from Settings', async ({
  server,
  openAs,
}) => {
  const moderator = await newModerator(server);
  const me = await server.signUp({ name: 'Sample Dara' });
  const rude = await server.signUp({ name: 'Sample Bartholomew Wolfeschl' });
  const dull = await server.signUp({ name: 'عيّنة ليلى' });
  for (const other of [rude, dull]) await makeSpark(server, me, other);
  const page = await openAs(me, '/settings', {
    viewport: { width: 360, height: 640 },
  });
  await button(page, /^Recently met/).click();

  await button(page, /^Report .*ليلى/).click();
  await button(page, 'Block').click();
  await expect(text(page, /^You blocked .*ليلى/)).toBeVisible();

  await goOffline(page);
  await expect(text(page, "You're offline")).toBeVisible();
  await button(page, `Report ${rude.name}`).click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose a reason.')).toBeVisible();
  await shot(page, 'report-small');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect(text(page, /will be sent once you are online/)).toBeVisible();
  await expect(text(page, /^Reported$/)).toBeVisible();
  await shot(page, 'recently-met');
  expect(await itemAbout(moderator, rude)).toBeUndefined();
  await goOnline(page);
  await expect
    .poll(() => itemAbout(moderator, rude))
    .toMatchObject({ report: { reason: 'spam' } });

  await button(page, 'Back').click();
  await button(page, /Blocked members/).click();
  await expect(button(page, /^Unblock /)).toHaveCount(2);
  await shot(page, 'blocked');
  await button(page, /^Unblock .*ليلى/).click();
  await shot(page, 'unblock');
  await button(page, 'Unblock').click();
  await expect(button(page, /^Unblock /)).toHaveCount(1);
});

test('Settings saves a switch, opens the legal pages and deletes the account', async ({
  server,
  openAs,
}) => {
  const me = await server.signUp({ name: 'Sample Eli' });
  await giveClip(server, me);
  const page = await openAs(me, '/settings');
  await expect(text(page, 'Your clip is live in the Lounge')).toBeVisible();
  await expect(text(page, 'Moderation')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect
    .poll(async () => (await me.get('/v1/me')).notifications)
    .toMatchObject({ messages: false, knocks: true });
  await shot(page, 'settings');

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: /Privacy/ }).click();
  const legal = await opened;
  await expect(legal.getByRole('heading', { level: 1 })).toHaveText('Privacy');
  await shot(legal, 'privacy');
  await legal.close();

  await button(page, /Delete account/).click();
  await expect(text(page, /cancel it in your app store/)).toBeVisible();
  await shot(page, 'delete-account');
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Your account was deleted.')).toBeVisible();
  await expect(button(page, /Delete account/)).toHaveCount(0);
  expect(await codeOf(me.get('/v1/me'))).toBe('UNAUTHENTICATED');
});

test('a suspension replaces the open app with its notice, until it ends', async ({
  server,
  openAs,
}) => {
  const me = await server.signUp();
  const page = await openAs(me, '/settings');
  await expect(text(page, 'Edit profile')).toBeVisible();
  await suspend(server, await newModerator(server), me, 1);
  await expect(text(page, /You can use it again on/)).toBeVisible();
  await expect(text(page, 'operator@localhost')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Sign out']);
  await shot(page, 'suspended');
  await server.advance(DAY_MS);
  await page.reload();
  await expect(page.getByTestId('lounge')).toBeVisible();
});
