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

/** Each obscene line halves the distance to 1. */
function scoreText(lines: string[]): number {
  return 1 - 0.5 ** lines.filter(line => words.hasMatch(line)).length;
}

/** The score only orders the queue. With no picture or chat, it judges the note. */
export async function scoreReport(
  platform: Platform,
  reportId: string
): Promise<void> {
  const { db } = scopeOf(platform);
  const [kept] = await db
    .select({
      messages: evidence.messages,
      still: evidence.still,
      note: reports.note,
      clipScore: clips.aiScore,
    })
    .from(evidence)
    .innerJoin(reports, eq(reports.id, evidence.reportId))
    .leftJoin(clips, eq(clips.id, reports.evidenceClipId))
    .where(eq(evidence.reportId, reportId));
  if (!kept) return;
  const seen = kept.still
    ? await scoreStill(platform, Buffer.from(kept.still, 'base64'))
    : kept.clipScore;
  const said = kept.messages?.flatMap(line =>
    line.bySubject ? line.body : []
  );
  const score = seen ?? scoreText(said ?? [kept.note ?? '']);
  await db.update(reports).set({ score }).where(eq(reports.id, reportId));
}
