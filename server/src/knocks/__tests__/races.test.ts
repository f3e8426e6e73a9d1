import { DAY_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { apiClient, codeOf } from '../../../testing/client';
import {
  knockDraft,
  knocksLeft,
  sendKnock,
  sparkPair,
} from '../../../testing/knocks';
import { createDatabase, hasPostgres } from '../../../testing/postgres';
import { startTestServer } from '../../../testing/server';
import { serverForSuite } from '../../../testing/suite';
import { approveClip } from '../../clips';
import { insertClip } from '../../clips/status';
import { transact } from '../../platform/transact';
import { knocks, rooms } from '../../schema';

const ROUNDS = 12;
const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, turn) => make(turn)));
/** Staggers one side of a race, so that over the rounds either side comes first. */
const late = (ms, call) => new Promise(go => setTimeout(go, ms)).then(call);

describe.skipIf(!hasPostgres)('on PostgreSQL', () => {
  const server = serverForSuite({ postgres: true });
  const roomsOf = id => server.db.$count(rooms, eq(rooms.sparkId, id));
  const statusOf = async ({ id }) =>
    (await server.db.select().from(knocks).where(eq(knocks.id, id)))[0].status;

  async function knocked() {
    const pair = await sparkPair(server);
    const knock = await sendKnock(server, pair.sender, pair.sparkId);
    const answer = verb =>
      codeOf(pair.recipient.post(`/v1/knocks/${knock.id}/${verb}`));
    return { ...pair, knock, answer };
  }

  test.each([
    [1, false],
    [5, true],
  ])('50 parallel sends make %i with Plus %s', async (quota, plus) => {
    const { sender, recipient, sparkId } = await sparkPair(server, { plus });
    const drafts = await times(50, () => knockDraft(server, sender));
    const codes = await times(50, turn =>
      codeOf(sendKnock(server, sender, sparkId, drafts[turn]))
    );

    expect(codes.filter(code => code === 'OK')).toHaveLength(quota);
    expect(new Set(codes)).toEqual(new Set(['OK', 'KNOCK_LIMIT']));
    expect((await recipient.get('/v1/knocks')).knocks).toHaveLength(quota);
  });

  test('one send repeated 20 times at once spends one Knock', async () => {
    const { sender, sparkId } = await sparkPair(server, { plus: true });
    const draft = await knockDraft(server, sender);
    const sent = await times(20, () =>
      sendKnock(server, sender, sparkId, draft)
    );

    expect(new Set(sent.map(knock => knock.id))).toEqual(new Set([draft.id]));
    expect(await knocksLeft(sender, sparkId)).toBe(4);
  });

  test('a send racing its clip going live is delivered', async () => {
    await times(ROUNDS, async turn => {
      const { sender, recipient, sparkId } = await sparkPair(server);
      const asSender = work => transact(server.platform, [sender.id], work);
      const { id: clipId } = await asSender(tx =>
        insertClip(tx, sender.id, 'knock', { durationSec: 3, heldAt: tx.now })
      );
      await Promise.all([
        sendKnock(server, sender, sparkId, { clipId }),
        late(turn * 2, () => asSender(tx => approveClip(tx, clipId))),
      ]);
      expect((await recipient.get('/v1/knocks')).knocks).toHaveLength(1);
    });
  });

  test('Accept and Decline have one winner', async () => {
    await times(ROUNDS, async turn => {
      const { knock, sparkId, answer } = await knocked();
      const verbs = turn % 2 ? ['accept', 'decline'] : ['decline', 'accept'];
      const codes = await Promise.all(verbs.map(answer));

      expect(codes.toSorted()).toEqual(['KNOCK_CLOSED', 'OK']);
      const accepted = verbs[codes.indexOf('OK')] === 'accept';
      expect(await statusOf(knock)).toBe(accepted ? 'accepted' : 'declined');
      expect(await roomsOf(sparkId)).toBe(accepted ? 1 : 0);
    });
  });

  async function expectOneWinner({ knock, sparkId }, code) {
    expect([code, await statusOf(knock), await roomsOf(sparkId)]).toEqual(
      code === 'OK' ? ['OK', 'accepted', 1] : ['KNOCK_CLOSED', 'expired', 0]
    );
  }

  test('Accept and Unspark have one winner', async () => {
    await times(ROUNDS, async turn => {
      const round = await knocked();
      const [code] = await Promise.all([
        round.answer('accept'),
        late(turn * 3, () =>
          round.sender.delete(`/v1/sparks/${round.sparkId}`)
        ),
      ]);
      await expectOneWinner(round, code);
    });
  });

  test('Accept and expiry have one winner', async () => {
    const rounds = await times(ROUNDS, knocked);
    const [codes] = await Promise.all([
      times(ROUNDS, turn =>
        late(turn * 8, () => rounds[turn].answer('accept'))
      ),
      late(ROUNDS * 4, () => server.advance(DAY_MS)),
    ]);
    await times(ROUNDS, turn => expectOneWinner(rounds[turn], codes[turn]));
  });

  test('a send racing Unspark leaves no open Knock', async () => {
    await times(ROUNDS, async turn => {
      const { sender, recipient, sparkId } = await sparkPair(server);
      const draft = await knockDraft(server, sender);
      const [code] = await Promise.all([
        late(turn, () => codeOf(sendKnock(server, sender, sparkId, draft))),
        recipient.delete(`/v1/sparks/${sparkId}`),
      ]);
      if (code === 'OK') expect(await statusOf(draft)).toBe('expired');
      else expect(code).toBe('NOT_FOUND');
    });
  });

  test('crossed and repeated Accepts open one room', async () => {
    await times(ROUNDS, async () => {
      const { sender, recipient, sparkId, knock } = await knocked();
      const crossed = await sendKnock(server, recipient, sparkId);
      const opened = await times(4, turn =>
        turn % 2
          ? sender.post(`/v1/knocks/${crossed.id}/accept`)
          : recipient.post(`/v1/knocks/${knock.id}/accept`)
      );
      expect(new Set(opened.map(room => room.id)).size).toBe(1);
      expect(opened.map(room => room.seatsLeft)).toEqual([4, 4, 4, 4]);
    });
  });

  test('quota and expiry hold across a restart', async () => {
    const options = { env: { DATABASE_URL: await createDatabase() } };
    const before = await startTestServer(options);
    await before.setClock(Date.now() - 2 * DAY_MS);
    const { sender, recipient, sparkId } = await sparkPair(before);
    const old = await sendKnock(before, sender, sparkId);
    await before.close();

    const after = await startTestServer(options);
    try {
      const [row] = await after.db.select().from(knocks);
      expect(row.status).toBe('expired');
      const accept = apiClient(after.url, recipient.token).post(
        `/v1/knocks/${old.id}/accept`
      );
      expect(await codeOf(accept)).toBe('KNOCK_CLOSED');
      await after.setClock(old.createdAt);
      const again = apiClient(after.url, sender.token);
      expect(await knocksLeft(again, sparkId)).toBe(0);
    } finally {
      await after.close();
    }
  });
});
