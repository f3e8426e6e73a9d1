import { sendKnock, sparkPair } from '../server/testing/knocks';
import { makeSparkTime } from '../server/testing/live';
import { expect, test } from './fixtures';
import { tile } from './room';
import { button } from './sparks';

test('an idle device offers an accepted Knock, and leaves a call on another alone', async ({
  server,
  openAs,
}) => {
  await server.setClock('2030-05-01T20:30:00Z');
  const { sender, recipient, sparkId } = await sparkPair(server);
  const knock = await sendKnock(server, sender, sparkId);
  const idle = await openAs(sender, '/settings');
  const phone = await openAs(sender, '/party');
  await button(phone, 'Join').click();
  const partying = async () => (await sender.get('/v1/party')).rooms[0].members;
  await expect.poll(partying).toMatchObject([{ state: 'present' }]);

  await recipient.post(`/v1/knocks/${knock.id}/accept`);
  for (const page of [idle, phone]) {
    await expect(page.getByTestId('ring')).toBeVisible();
  }
  await expect(button(idle, 'Sign out')).toBeVisible();
  await expect(tile(phone, 'You')).toBeVisible();
  expect(await partying()).toMatchObject([{ state: 'present' }]);

  await button(phone, 'Join').click();
  await expect(tile(phone, 'Sample Ben')).toBeVisible();
  await expect(idle.getByTestId('ring')).toBeHidden();
});

test('a reopened app does not take the seat from the device moved to', async ({
  server,
  openAs,
}) => {
  const [ana, ben] = await server.members(2);
  const path = `/rooms/${await makeSparkTime(server, ana, ben)}`;
  const phone = await openAs(ana, path);
  await phone.waitForFunction(() =>
    /seenAt/.test(JSON.stringify(localStorage))
  );
  await phone.close();
  const tablet = await openAs(ana, path);
  await expect(tile(tablet, 'You')).toBeVisible();

  const reopened = await phone.context().newPage();
  await reopened.goto('/settings');
  await reopened.waitForFunction(
    () => !/seenAt/.test(JSON.stringify(localStorage))
  );
  await expect(button(reopened, 'Sign out')).toBeVisible();
  await expect(tile(tablet, 'You')).toBeVisible();
});
