import type { ExcerptLine } from '@lvm/core';
import { eq } from 'drizzle-orm';
import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';
import { scoreStill } from '../clips';
import type { Job } from '../platform/jobs';
import { scopeOf, type Platform } from '../platform/platform';
import { clips, evidence, reports } from '../schema';

export const SCORE_REPORT: Job<{ reportId: string }> = {
  name: 'score-report',
  workers: 1,
  retries: 2,
  timeoutSec: 120,
};

const words = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** Each obscene line of the reported member halves the distance to 1. */
function scoreExcerpt(lines: ExcerptLine[]): number {
  const obscene = lines.filter(
    line => line.bySubject && words.hasMatch(line.body)
  );
  return 1 - 0.5 ** obscene.length;
}

/** The score only orders the queue. With nothing to judge there is none. */
export async function scoreReport(
  platform: Platform,
  reportId: string
): Promise<void> {
  const { db } = scopeOf(platform);
  const [kept] = await db
    .select({
      messages: evidence.messages,
      still: evidence.still,
      clipScore: clips.aiScore,
    })
    .from(evidence)
    .innerJoin(reports, eq(reports.id, evidence.reportId))
    .leftJoin(clips, eq(clips.id, reports.evidenceClipId))
    .where(eq(evidence.reportId, reportId));
  if (!kept) return;
  const score = kept.still
    ? await scoreStill(platform, Buffer.from(kept.still, 'base64'))
    : kept.messages
      ? scoreExcerpt(kept.messages)
      : kept.clipScore;
  await db.update(reports).set({ score }).where(eq(reports.id, reportId));
}
