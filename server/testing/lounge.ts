import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { packagePath } from '../src/platform/paths';

/**
 * Has the Lounge hand `author`'s clip to `viewer`, through the author's share
 * link. Answers with the Moment, or undefined if the Lounge will not show it.
 */
export async function meet(viewer, author) {
  const { code } = await author.post('/v1/share-link');
  const page = await viewer.get(`/v1/lounge?limit=1&share=${code}`);
  return page.shared ? page.moments[0] : undefined;
}

/** Reports one view of each moment. Answers with the viewer's limits. */
export async function view(viewer, moments) {
  const views = moments.map(({ clipId }) => ({ id: randomUUID(), clipId }));
  return (await viewer.post('/v1/lounge/views', { views })).limits;
}

/** Views `count` moments, or all that the Lounge has left. Answers with them. */
export async function watch(viewer, count = Infinity) {
  const seen = [];
  while (seen.length < count) {
    const limit = Math.min(30, count - seen.length);
    const { moments } = await viewer.get(`/v1/lounge?limit=${limit}`);
    seen.push(...moments);
    if (!moments.length || (await view(viewer, moments)).viewsLeft === 0) break;
  }
  return seen;
}

/**
 * Fills the Lounge with authors who never sign in, every `plusEvery`th with Plus.
 * They are named `Sample Plus <n>` or `Sample Free <n>`, and share one sample's files.
 */
export async function seedAuthors(server, count, options = {}) {
  const { plusEvery = 0, sample = 'record', durationSec = 4 } = options;
  const size = file =>
    statSync(packagePath(`server/assets/samples/${sample}/${file}`)).size;
  const now = server.platform.clock.now().toISOString();
  // In id order and with no foreign key checks, a million go in several times faster.
  const seed = sql`
    with ids as (
      select gen_random_uuid() as id, gen_random_uuid() as clip_id
      from generate_series(1, ${count}::int) order by id
    ), drafted as materialized (
      select *, n % nullif(${plusEvery}::int, 0) = 0 as plus
      from (select *, row_number() over () as n from ids) numbered
    ), made as (
      insert into users (id, display_name, birth_date, timezone, created_at,
                         plus_until, live_clip_id)
      select id, case when plus then 'Sample Plus ' else 'Sample Free ' end || n,
             '1995-05-20', 'UTC', ${now},
             case when plus then timestamptz '2100-01-01' end, clip_id
      from drafted
    ), filmed as (
      insert into clips (id, owner_id, kind, duration_sec, status, created_at,
                         sample_name, video_bytes, poster_bytes)
      select clip_id, id, 'lounge', ${durationSec}, 'live', ${now},
             ${sample}, ${size('video.mp4')}, ${size('poster.jpg')}
      from drafted
    )
    insert into lounge_tickets (owner_id) select id from drafted`;
  await server.platform.database.transaction(async ({ db }) => {
    await db.execute(sql`set local session_replication_role = replica`);
    await db.execute(seed);
  });
}

/** Takes every author out of the draw, so that tests on one server do not meet. */
export function emptyLounge(server) {
  return server.db.execute(sql`truncate lounge_tickets restart identity`);
}
