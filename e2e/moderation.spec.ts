import { codeOf } from '../server/testing/client';
import { giveClip } from '../server/testing/clips';
import { meet } from '../server/testing/lounge';
import {
  aStill,
  enter,
  newModerator,
  openParty,
  report,
  say,
  uploadClip,
} from '../server/testing/safety';
import { makeSpark } from '../server/testing/sparks';
import { expect, shot, test } from './fixtures';

test.use({ serverOptions: { parts: { scorer: async () => 0.8 } } });

test('a moderator sees the evidence and takes each action', async ({
  server,
  openAs,
}) => {
  const named = names =>
    Promise.all(names.map(name => server.signUp({ name: `Sample ${name}` })));
  const [reporter, held, filmed, wrote, shown, young, fine] = await named([
    'Rae',
    'Hal',
    'Fay',
    'Wes',
    'Sid',
    'Yan',
    'Flo',
  ]);
  const room = await openParty(server);
  await uploadClip(held);
  const clip = await giveClip(server, filmed);
  await meet(reporter, filmed);
  await report(reporter, filmed, { clip }, { reason: 'nudity' });
  const message = await makeSpark(server, reporter, wrote);
  await say(await wrote.connect(), message, 'Answer me or else');
  await say(await reporter.connect(), message, 'Please stop writing to me');
  await report(
    reporter,
    wrote,
    { message },
    { note: 'This went on all evening' }
  );
  await enter(room, reporter, shown, young, fine);
  await report(reporter, shown, { room }, { reason: 'spam', still: aStill() });
  await report(reporter, young, { room }, { reason: 'minor' });
  await report(reporter, fine, { room }, { reason: 'other' });

  const page = await openAs(await newModerator(server), '/settings');
  const button = (name, within = page) =>
    within.getByRole('button', { name, exact: true });
  const card = member => page.getByRole('group', { name: member.name });
  const standing = async member => (await member.get('/v1/me')).status;
  async function act(member, action, choice?, shotName?) {
    await button(action, card(member)).click();
    if (choice) {
      if (shotName) await shot(page, shotName);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: choice })
        .click();
    }
    await expect(card(member)).toHaveCount(0);
  }
  await page.getByRole('button', { name: /Moderation/ }).click();
  await expect(page.getByRole('group').first()).toHaveAccessibleName(
    young.name
  );
  await shot(page, 'queue');

  await act(fine, 'Dismiss');
  await act(young, 'Suspend', /For good/, 'queue-suspend');
  await act(held, 'Approve');
  expect((await held.get('/v1/me')).clip.status).toBe('live');

  await button('Play clip', card(filmed)).click();
  const video = page.getByRole('dialog').locator('video');
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0);
  await shot(page, 'queue-clip');
  await button('Close').click();
  await act(filmed, 'Remove', 'Remove', 'queue-remove');
  expect((await filmed.get('/v1/me')).clip.status).toBe('removed');

  await expect(card(wrote)).toContainText('Answer me or else');
  await expect(card(shown)).toContainText('supplied by the reporter');
  await expect
    .poll(() =>
      card(shown)
        .locator('img')
        .evaluate(image => image.naturalWidth)
    )
    .toBeGreaterThan(0);
  await shot(page, 'queue-evidence');
  await act(shown, 'Suspend', /For 1 day/);
  await act(wrote, 'Suspend', /For 7 days/);
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await Promise.all([fine, young, shown, wrote].map(standing))).toEqual([
    'active',
    'suspended',
    'suspended',
    'suspended',
  ]);

  await page.getByRole('radio', { name: 'Suspended' }).click();
  await button(`Lift the suspension of ${wrote.name}`).click();
  await expect(page.getByRole('button', { name: /^Lift/ })).toHaveCount(2);
  expect(await codeOf(wrote.get('/v1/sparks'))).toBe('OK');
  await shot(page, 'suspensions');

  await page.getByRole('radio', { name: 'Log' }).click();
  await expect(page.getByText(/Sample Moderator ·/)).toHaveCount(7);
  await expect(page.getByText(/^For 7 days · Sample Moderator/)).toBeVisible();
  await shot(page, 'moderation-log');
});
