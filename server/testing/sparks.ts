import { likes, partnerships, sparks, teams } from '../src/schema';

/** Makes two members Sparks without the Lounge. Answers with the Spark's id. */
export async function makeSpark(server, a, b) {
  const createdAt = server.platform.clock.now();
  const [userAId, userBId] = [a.id, b.id].sort();
  await server.db.insert(likes).values([
    { fromUserId: a.id, toUserId: b.id, createdAt },
    { fromUserId: b.id, toUserId: a.id, createdAt },
  ]);
  const [spark] = await server.db
    .insert(sparks)
    .values({
      userAId,
      userBId,
      status: 'active',
      createdAt,
      lastActivityAt: createdAt,
    })
    .returning();
  return spark.id;
}

/** Makes two members Sparks and then a Team. Answers with the Team's id. */
export async function makeTeam(server, a, b) {
  await makeSpark(server, a, b);
  const createdAt = server.platform.clock.now();
  const [team] = await server.db
    .insert(teams)
    .values({ memberAId: a.id, memberBId: b.id, status: 'active', createdAt })
    .returning();
  await server.db.insert(partnerships).values([
    { userId: a.id, partnerId: b.id, teamId: team.id },
    { userId: b.id, partnerId: a.id, teamId: team.id },
  ]);
  return team.id;
}
