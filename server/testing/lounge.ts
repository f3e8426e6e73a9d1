import { randomUUID } from 'node:crypto';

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
