import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase, hasPostgres } from '../../../testing/postgres';
import { ANSWER_TIMEOUT_MS, openPostgres } from '../postgres';

test.skipIf(!hasPostgres)(
  'a connection that stops answering fails its call, and is replaced',
  async () => {
    const database = await openPostgres({
      url: await createDatabase(),
      connections: 1,
      log: pino({ level: 'silent' }),
      onInterrupted() {},
    });
    onTestFinished(() => database.close());

    const silent = database.transaction(async ({ executeSql }) => {
      await executeSql('select 1', []);
      vi.useFakeTimers({ toFake: ['setTimeout'] });
      const answer = executeSql('select pg_sleep(3600)', []);
      vi.advanceTimersByTime(ANSWER_TIMEOUT_MS);
      vi.useRealTimers();
      return answer;
    });
    await expect(silent).rejects.toThrow(/timeout/);
    const { rows } = await database.executeSql('select 1 as one', []);
    expect(rows).toEqual([{ one: 1 }]);
  }
);
