import { buyPlus } from '../server/testing/client';
import { giveClip } from '../server/testing/clips';
import { sendKnock, sparkPair } from '../server/testing/knocks';
import { makeSpark, makeTeam } from '../server/testing/sparks';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import { record } from './recorder';
import { expectMoving, tile } from './room';
import { button } from './sparks';

// Screening has its own tests, and its first run in a process takes seconds.
test.use({ serverOptions: { parts: { scorer: async () => 0 } } });

const SMALL = { viewport: { width: 360, height: 640 } };

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const knockButton = (page, left) =>
  button(page, `Knock Knock · ${left} left today`);
const waitButton = page =>
  page.getByRole('button', { name: /^Next Knock Knock in \d\d:\d\d$/ });
const plusOffer = page => button(page, 'Get 5 Knock Knocks a day with Plus');

async function recordKnock(page, left) {
  await knockButton(page, left).click();
  await record(page);
}

async function knockAndLeave(page, left) {
  await recordKnock(page, left);
  await button(page, 'Send').click();
  await button(page, 'Back to chat').click();
}

test('acceptance check 6: a free sender gets one Knock a day, and another at midnight', async ({
  server,
  openAs,
}) => {
  await server.setClock('2030-03-05T20:47:01Z');
  const { sender, recipient, sparkId } = await sparkPair(server);
  const page = await openAs(sender, `/sparks/${sparkId}`);
  await knockAndLeave(page, 1);

  await expect(waitButton(page)).toBeDisabled();
  await expect(waitButton(page)).toContainText(/03:1[23]/);
  await expect(plusOffer(page)).toBeVisible();
  await expect(shown(page, 'Waiting for an answer · 23 h left')).toBeVisible();
  expect((await recipient.get('/v1/knocks')).knocks).toHaveLength(1);
  await shot(page, 'knock-quota-used');

  await server.setClock('2030-03-05T23:59:57Z');
  await expect(knockButton(page, 1)).toBeEnabled();
});

test('acceptance check 6: a Plus sender can send five, and the sixth is disabled', async ({
  server,
  openAs,
}) => {
  await server.setClock('2030-03-07T09:00:00Z');
  const { sender, sparkId } = await sparkPair(server, { plus: true });
  const page = await openAs(sender, `/sparks/${sparkId}`);
  await knockAndLeave(page, 5);
  // These go out from another device, and this one follows.
  for (const left of [4, 3, 2]) {
    await expect(knockButton(page, left)).toBeEnabled();
    await sendKnock(server, sender, sparkId);
  }
  await knockAndLeave(page, 1);

  await expect(waitButton(page)).toBeDisabled();
  await expect(page.getByTestId('knock-entry')).toHaveCount(5);
  await expect(plusOffer(page)).toHaveCount(0);
});

test('a recording outlasts a lost connection and a used quota', async ({
  server,
  openAs,
}) => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const page = await openAs(sender, `/sparks/${sparkId}`, SMALL);
  await recordKnock(page, 1);
  await goOffline(page);
  await button(page, 'Send').click();
  await expect(shown(page, "You're offline").first()).toBeVisible();

  await sendKnock(server, sender, sparkId);
  await goOnline(page);
  await button(page, 'Retry').click();
  await expect(shown(page, "You've used today's Knock Knocks")).toBeVisible();
  await expect(plusOffer(page)).toBeVisible();
  await shot(page, 'knock-refused');

  await buyPlus(sender);
  await button(page, 'Retry').click();
  await expect(shown(page, 'Sample Ben has your Knock Knock')).toBeVisible();
  const { knocks } = await recipient.get('/v1/knocks');
  expect(knocks).toHaveLength(2);
  await recipient.post(`/v1/knocks/${knocks[1].id}/decline`);
  await expect(shown(page, 'Sample Ben declined')).toBeVisible();
  await shot(page, 'knock-declined');
});

test('a Team Knock, accepted as a Team, takes all four into one room', async ({
  server,
  openAs,
}) => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const cy = await server.signUp({ name: 'Sample Cy' });
  const dee = await server.signUp({ name: 'Sample Dee' });
  await makeTeam(server, sender, cy);
  await makeTeam(server, recipient, dee);
  for (const member of [sender, recipient, cy]) await giveClip(server, member);
  const ana = await openAs(sender, `/sparks/${sparkId}`);
  const ben = await openAs(recipient, '/knocks');
  const partner = await openAs(cy, '/sparks');
  await expect(shown(ben, 'No one at the door')).toBeVisible();
  await shot(ben, 'knocks-empty');

  await recordKnock(ana, 1);
  await shot(ana, 'knock-recorder');
  await button(ana, 'Send as Team').click();
  const card = ben.getByTestId('knock-card');
  await expect(card).toContainText('Sample Ana and Sample Cy');
  await expect(shown(ana, 'Sample Ben has your Knock Knock')).toBeVisible();
  await shot(ana, 'knock-waiting');
  await shot(ben, 'knocks-team');
  await button(ben, 'Report Sample Ana and Sample Cy').click();
  await expect(shown(ben, 'Who do you want to report?')).toBeVisible();
  await shot(ben, 'report-who');
  await button(ben, 'Cancel').click();
  await card.getByRole('button', { name: /^Play the Knock Knock/ }).click();
  await button(ben, 'Replay').click();
  await button(ben, 'Accept as Team').click();

  // The sender was waiting with the self view, so they are live with no further tap.
  await expectMoving(ben, 'Sample Ana');
  await expect(tile(ana, 'Sample Ben')).toBeVisible();
  await partner.getByRole('button', { name: /^Join/ }).click();
  for (const name of ['Sample Ana', 'Sample Ben', 'Sample Dee']) {
    await expect(tile(partner, name)).toBeVisible();
  }

  await ana.getByRole('button', { name: /^Leave/ }).click();
  await expect(ana.getByTestId('knock-entry')).toContainText('Accepted');
  await expect(waitButton(ana)).toBeVisible();
});

test('two who missed each other meet by Join; Decline and Report clear the inbox', async ({
  server,
  openAs,
}) => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const others = [
    await server.signUp({ name: 'Sample Maximiliana Wolkenstein' }),
    await server.signUp({ name: 'عينة ليلى' }),
  ];
  await sendKnock(server, sender, sparkId);
  for (const other of others) {
    await sendKnock(server, other, await makeSpark(server, other, recipient));
  }
  const ben = await openAs(recipient, `/sparks/${sparkId}`, SMALL);
  await expect(button(ben, 'Watch')).toBeVisible();
  await shot(ben, 'knock-in-chat');
  await button(ben, 'Watch').click();
  await button(ben, 'Accept').first().click();
  await expect(tile(ben, 'Sample Ana')).toBeVisible();
  await ben.getByRole('button', { name: /^Leave/ }).click();
  await expect(button(ben, 'Join Spark Time with Sample Ana')).toBeVisible();
  await shot(ben, 'knocks-small');

  await button(ben, 'Decline').first().click();
  await expect(ben.getByTestId('knock-card')).toHaveCount(1);
  await ben.getByRole('button', { name: /^Report .*ليلى/ }).click();
  await ben.getByRole('textbox', { name: 'Note' }).fill('An advert');
  await button(ben, 'Cancel').click();
  await expect(shown(ben, 'Discard this report?')).toBeVisible();
  await shot(ben, 'report-discard');
  await button(ben, 'Keep writing').click();
  await ben.getByRole('radio', { name: 'Spam' }).click();
  await button(ben, 'Send report').click();
  await expect(ben.getByTestId('knock-card')).toHaveCount(0);

  const ana = await openAs(sender, `/sparks/${sparkId}`);
  await button(ana, 'Join Spark Time with Sample Ben').click();
  await expectMoving(ben, 'Sample Ana');
  await expect(button(ben, 'Go live')).toBeVisible();
});
