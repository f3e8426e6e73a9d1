import { setTimeout } from 'node:timers/promises';

/** Asks until the answer is truthy, and answers with it. */
export async function until(ask, timeoutMs = 20_000, everyMs = 50) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await setTimeout(everyMs);
  }
  throw new Error(`Not true within ${timeoutMs} ms: ${ask}`);
}
