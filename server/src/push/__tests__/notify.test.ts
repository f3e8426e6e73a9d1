import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { codeOf } from '../../../testing/client';
import { sendKnock, sparkPair } from '../../../testing/knocks';
import { hasPostgres } from '../../../testing/postgres';
import { makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { until } from '../../../testing/until';
import { transact } from '../../platform/transact';
import { users } from '../../schema';
import { notify } from '../notify';

const tokenOf = async (server, { id }) =>
  (await server.db.select().from(users).where(eq(users.id, id)))[0].pushToken;

describe('with a gateway plugged in', () => {
  const pushed = [];
  const push = {
    send: async (to, notice) => void pushed.push({ ...to, ...notice }),
  };
  const server = serverForSuite({ parts: { push }, postgres: hasPostgres });
  const pushedTo = member => pushed.filter(p => p.userId === member.id);
  const firstFor = member => until(() => pushedTo(member)[0]);

  test('a Knock, its partner and its acceptance reach those who are away', async () => {
    const { sender, recipient, sparkId } = await sparkPair(server);
    const partner = await server.signUp({ name: 'Sample Cy' });
    const teamId = await makeTeam(server, sender, partner);
    await recipient.post('/v1/push-token', { token: 'phone-1' });
    const knock = await sendKnock(server, sender, sparkId, { teamId });

    expect(await firstFor(recipient)).toMatchObject({
      pushToken: 'phone-1',
      body: 'From Sample Ana and Sample Cy',
      target: { screen: 'knocks' },
    });
    expect((await firstFor(partner)).target).toEqual({ screen: 'team' });
    const room = await recipient.post(`/v1/knocks/${knock.id}/accept`);
    const { target } = await firstFor(sender);
    expect(target).toEqual({ screen: 'room', roomId: room.id });
  });

  test('none goes to someone in the app, with the topic off, or for what was undone', async () => {
    const [present, optedOut, undone, last] = await server.members(4);
    const socket = await present.connect();
    await optedOut.patch('/v1/me', { notifications: { knocks: false } });
    const target = { screen: 'knocks' } as const;
    const notice = { topic: 'knocks', title: '', body: '', target } as const;
    const tell = (member, then = () => {}) =>
      transact(server.platform, [], async tx => {
        notify(tx, member.id, notice);
        then();
      });

    await tell(present);
    await tell(optedOut);
    const failing = tell(undone, () => {
      throw new Error('undone');
    });
    await expect(failing).rejects.toThrow('undone');
    await tell(last);
    await firstFor(last);
    expect([present, optedOut, undone].flatMap(pushedTo)).toEqual([]);
    socket.close();
  });

  test('a device belongs to whoever registered it last, until they sign out', async () => {
    const [first, second] = await server.members(2);
    await first.post('/v1/push-token', { token: 'shared' });
    await second.post('/v1/push-token', { token: 'shared' });
    expect(await tokenOf(server, first)).toBeNull();
    expect(await tokenOf(server, second)).toBe('shared');

    await second.post('/v1/auth/sign-out');
    expect(await tokenOf(server, second)).toBeNull();
    const bad = first.post('/v1/push-token', { token: 'two\nlines' });
    expect(await codeOf(bad)).toBe('INVALID_INPUT');
  });

  test("signing out on one device leaves the member's others notified", async () => {
    const phone = await server.signUp();
    const again = () => server.signUp({ contact: phone.contact });
    const [tablet, browser] = [await again(), await again()];
    await phone.post('/v1/push-token', { token: 'own-phone' });
    await tablet.post('/v1/push-token', { token: 'own-tablet' });

    const inUse = [];
    for (const device of [browser, tablet, phone]) {
      await device.post('/v1/auth/sign-out');
      inUse.push(await tokenOf(server, phone));
    }
    expect(inUse).toEqual(['own-tablet', 'own-phone', null]);
  });
});

describe('with the local version', () => {
  const server = serverForSuite({ postgres: hasPostgres });

  test('a message is logged without its words or any name, and no token is kept', async () => {
    const { sender, recipient, sparkId } = await sparkPair(server);
    const info = vi.spyOn(server.platform.log, 'info');
    await recipient.post('/v1/push-token', { token: 'phone-1' });
    const socket = await sender.connect();
    await socket.send('message:send', {
      id: randomUUID(),
      sparkId,
      body: 'Hi',
    });

    const logged = await until(() =>
      info.mock.calls.find(([, text]) => text === 'Notification')
    );
    expect(logged[0]).toEqual({
      userId: recipient.id,
      topic: 'messages',
      target: { screen: 'chat', sparkId },
    });
    expect(await tokenOf(server, recipient)).toBeNull();
    socket.close();
  });
});
