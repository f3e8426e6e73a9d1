import { makeSpark } from '../server/testing/sparks';
import { expect, goOffline, goOnline, test } from './fixtures';

test("two tabs that close offline keep each other's messages and blocks", async ({
  server,
  openAs,
}) => {
  const [me, friend, bore] = await server.members(3);
  const chat = await makeSpark(server, me, friend);
  const dull = await makeSpark(server, me, bore);
  const first = await openAs(me, `/sparks/${chat}`);
  const second = await first.context().newPage();
  await second.goto(`/sparks/${dull}`);
  for (const page of [first, second]) {
    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  }

  await goOffline(first);
  await first.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await first.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(first.getByRole('textbox', { name: 'Message' })).toBeEmpty();
  await second.getByRole('button', { name: 'More options' }).click();
  await second.getByRole('button', { name: /^Block/ }).click();
  await second.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(second).toHaveURL('/sparks');

  const third = await first.context().newPage();
  await Promise.all([first.close(), second.close()]);
  await goOnline(third);
  await third.goto('/sparks');
  await expect
    .poll(() => friend.get(`/v1/sparks/${chat}/messages`))
    .toMatchObject({ messages: [{ body: 'Hello' }] });
  expect(await me.get('/v1/blocks')).toMatchObject({
    blocks: [{ person: { id: bore.id } }],
  });
});

test("a window that signed out does not reload into another window's account", async ({
  server,
  openAs,
}) => {
  const [me, other] = await server.members(2);
  const page = await openAs(me, '/settings');
  const signOut = page.getByRole('button', { name: 'Sign out' });
  await expect(signOut).toBeVisible();
  // What signing in leaves in the storage that all windows share.
  await page.evaluate(
    session => localStorage.setItem('session', JSON.stringify(session)),
    { token: other.token, userId: other.id }
  );
  await signOut.click();
  const welcome = page.getByRole('button', { name: 'Send code' });
  await expect(welcome).toBeVisible();
  await page.reload();
  await expect(welcome).toBeVisible();
});
