import { SECOND_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { sendKnock, sparkPair } from '../../../testing/knocks';
import { watch } from '../../../testing/lounge';
import { filmed, like, makeSpark, sparkedWith } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { users } from '../../schema';
import { samplesFeature } from '../feature';

const server = serverForSuite({ env: { SAMPLE_MEMBERS: '1' } });
const sampleCount = () => server.db.$count(users, eq(users.sample, true));

function startAgain(settings) {
  const config = { ...server.platform.config, ...settings };
  return samplesFeature().register({
    platform: { ...server.platform, config },
  });
}

it('fill a whole day of the Lounge, each labelled and playable', async () => {
  const moments = await watch(await server.signUp());
  expect(new Set(moments.map(({ author }) => author.id)).size).toBe(60);
  for (const { author } of moments) {
    expect(author.sample).toBe(true);
    expect(author.displayName).toMatch(/^Sample /);
  }
  const video = await fetch(server.url + moments[0].videoUrl);
  expect((await video.arrayBuffer()).byteLength).toBeGreaterThan(1000);
});

it('return a first Like, say what they are, and accept a Team invitation', async () => {
  const [ana] = await filmed(server, 1);
  const live = await ana.connect();
  const [moment] = await watch(ana, 1);
  await like(ana, moment);

  expect((await live.next('spark:new')).other.id).toBe(moment.author.id);
  expect((await live.next('message:new')).body).toMatch(/sample member/);
  await ana.post('/v1/teams', { partnerId: moment.author.id });
  await live.next('team:update', team => team.status === 'active');
});

it('accept a Knock and leave their seat empty; no one answers for a real member', async () => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const [sample] = await server.db
    .select()
    .from(users)
    .where(eq(users.sample, true));
  const live = await sender.connect();
  const toReal = await sendKnock(server, sender, sparkId);
  await sendKnock(server, sender, await makeSpark(server, sender, sample));
  await server.advance(5 * SECOND_MS);

  const { roomId } = await live.next('room:ring');
  const { members } = await live.send('room:join', { roomId });
  expect(members.find(seat => seat.person.sample).state).toBe('held');
  expect((await recipient.get('/v1/knocks')).knocks).toMatchObject([
    { id: toReal.id },
  ]);
});

it('are added once, never in production, and leave when switched off', async () => {
  await startAgain({});
  expect(await sampleCount()).toBe(80);

  const [bo] = await filmed(server, 1);
  const live = await bo.connect();
  await like(
    bo,
    (await watch(bo, 5)).find(({ author }) => author.sample)
  );
  await live.next('message:new');
  await startAgain({ SAMPLE_MEMBERS: false });
  expect(await sampleCount()).toBe(0);
  expect(await sparkedWith(bo)).toEqual([]);

  await startAgain({ local: false });
  expect(await sampleCount()).toBe(0);
  await startAgain({});
  expect(await watch(await server.signUp(), 10)).toHaveLength(10);
});
