import { expect, it } from 'vitest';
import { hasPostgres } from '../../../testing/postgres';
import { filmed } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite({
  env: { SAMPLE_MEMBERS: '1' },
  postgres: hasPostgres,
});

it('puts a real member ahead of the samples, even those already held', async () => {
  const [viewer] = await filmed(server, 1);
  const authors = async () =>
    (await viewer.get('/v1/lounge')).moments.map(moment => moment.author.id);
  const samples = await authors();
  const [newcomer] = await filmed(server, 1);
  const expected = [newcomer.id, ...samples.slice(0, 9)];
  expect([await authors(), await authors()]).toEqual([expected, expected]);
});
