import { cancelKnocks } from '../knocks/cancel';
import type { Platform, Scope, Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { withdrawCallsBetween } from '../rooms';
import { activeSpark, endSpark } from '../sparks';
import { endTeamsBetween } from '../teams';

/** Ends what two members have together. A block shows the other exactly this. */
export async function partWays(tx: Tx, a: string, b: string): Promise<void> {
  const spark = await endSpark(tx, a, b);
  if (spark) await cancelKnocks(tx, spark.id);
  await endTeamsBetween(tx, a, b);
  await withdrawCallsBetween(tx, a, b);
}

export function unspark(
  platform: Platform,
  callerId: string,
  sparkId: string
): Promise<void> {
  const pair = async (scope: Scope): Promise<[string, string]> => {
    const { otherId } = await activeSpark(scope, callerId, sparkId);
    return [callerId, otherId];
  };
  return transact(platform, pair, async tx => {
    tx.actor(callerId);
    await partWays(tx, ...(await pair(tx)));
  });
}
