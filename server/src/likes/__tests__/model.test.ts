import fc from 'fast-check';
import { expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { hasPostgres } from '../../../testing/postgres';
import { filmed, handOut, like } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const MEMBERS = 6;
const server = serverForSuite({ postgres: hasPostgres });
const pair = (a, b) => [a, b].sort().join('+');

/** The rules, on members numbered from 0. Each step answers with the server's code. */
class Model {
  /** `from>to` to the one who tapped. */
  likes = new Map();
  sparks = new Map();
  blocks = new Set();
  partners = new Map();
  spent = Array(MEMBERS).fill(0);

  blocked(a, b) {
    return this.blocks.has(`${a}>${b}`) || this.blocks.has(`${b}>${a}`);
  }

  duo(member) {
    return this.partners.has(member)
      ? [member, this.partners.get(member)]
      : [member];
  }

  like(a, b, asTeam) {
    if (this.blocked(a, b)) return 'NOT_FOUND';
    let added = false;
    for (const from of asTeam ? this.duo(a) : [a]) {
      for (const to of this.duo(b)) {
        if (from === to || this.blocked(from, to)) continue;
        if (this.sparks.has(pair(from, to))) continue;
        const isNew = !this.likes.has(`${from}>${to}`);
        if (isNew || from === a) this.likes.set(`${from}>${to}`, a);
        added ||= isNew;
        if (this.likes.has(`${to}>${from}`)) {
          this.sparks.set(pair(from, to), 'active');
        }
      }
    }
    if (added) this.spent[a] += 1;
    return 'OK';
  }

  team(a, b) {
    if (this.sparks.get(pair(a, b)) !== 'active') return 'NOT_FOUND';
    if (this.partners.has(a) || this.partners.has(b)) return 'ALREADY_IN_TEAM';
    this.partners.set(a, b).set(b, a);
    return 'OK';
  }

  leave(a) {
    const duo = this.duo(a);
    for (const [key, by] of this.likes) {
      const [from, to] = key.split('>').map(Number);
      const borrowed = duo.includes(from) && by !== from;
      if (borrowed && !this.sparks.has(pair(from, to))) this.likes.delete(key);
    }
    for (const member of duo) this.partners.delete(member);
    return 'OK';
  }

  unspark(a, b) {
    if (this.sparks.has(pair(a, b))) this.sparks.set(pair(a, b), 'ended');
    if (this.partners.get(a) === b) this.leave(a);
    return 'OK';
  }

  block(a, b) {
    this.blocks.add(`${a}>${b}`);
    return this.unspark(a, b);
  }

  unblock(a, b) {
    this.blocks.delete(`${a}>${b}`);
    return 'OK';
  }

  sparksOf(a) {
    return [...Array(MEMBERS).keys()].filter(
      b => this.sparks.get(pair(a, b)) === 'active'
    );
  }
}

/** The same steps on the server. They read the model as it is before the step. */
function realSteps(members, model) {
  const teamIdOf = async a => (await members[a].get('/v1/me')).team?.id;
  return {
    async like(a, b, asTeam) {
      const partner = members[model.partners.get(b)];
      await handOut(server, members[a], members[b], partner);
      await like(members[a], members[b], asTeam ? await teamIdOf(a) : null);
    },
    async team(a, b) {
      const partnerId = members[b].id;
      const { id } = await members[a].post('/v1/teams', { partnerId });
      await members[b].post(`/v1/teams/${id}/accept`);
    },
    async leave(a) {
      const id = await teamIdOf(a);
      if (id) await members[a].delete(`/v1/teams/${id}`);
    },
    async unspark(a, b) {
      const { sparks } = await members[a].get('/v1/sparks');
      const spark = sparks.find(({ other }) => other.id === members[b].id);
      if (spark) await members[a].delete(`/v1/sparks/${spark.id}`);
    },
    async block(a, b) {
      await members[a].post('/v1/blocks', { userId: members[b].id });
    },
    async unblock(a, b) {
      if (!model.blocks.has(`${a}>${b}`)) return;
      await members[a].delete(`/v1/blocks/${members[b].id}`);
    },
  };
}

const WEIGHTS = {
  like: 10,
  befriend: 4,
  leave: 2,
  unspark: 1,
  block: 1,
  unblock: 2,
};
const step = fc
  .record({
    kind: fc.oneof(
      ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
        arbitrary: fc.constant(kind),
        weight,
      }))
    ),
    a: fc.nat(MEMBERS - 1),
    offset: fc.integer({ min: 1, max: MEMBERS - 1 }),
    asTeam: fc.boolean(),
  })
  .map(({ kind, a, offset, asTeam }) => {
    const b = (a + offset) % MEMBERS;
    // Left to chance, few runs would ever form a Team.
    return kind === 'befriend'
      ? [
          ['like', a, b, false],
          ['like', b, a, false],
          ['team', a, b],
        ]
      : [[kind, a, b, asTeam]];
  });

it(
  'a Spark exists exactly for the pairs that the rules give',
  { timeout: 180_000 },
  async () => {
    const run = async steps => {
      const members = await filmed(server, MEMBERS);
      const numberOf = person =>
        members.findIndex(({ id }) => id === person?.id);
      const model = new Model();
      const real = realSteps(members, model);
      for (const [kind, ...args] of steps.flat()) {
        const code = await codeOf(real[kind](...args));
        expect([kind, code]).toEqual([kind, model[kind](...args)]);
      }
      for (const [a, member] of members.entries()) {
        const { sparks } = await member.get('/v1/sparks');
        const me = await member.get('/v1/me');
        expect(sparks.map(spark => numberOf(spark.other)).sort()).toEqual(
          model.sparksOf(a)
        );
        expect(numberOf(me.team?.partner)).toBe(model.partners.get(a) ?? -1);
        expect(me.limits.likesLeft).toBe(50 - model.spent[a]);
      }
    };
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.noBias(step), {
          minLength: 12,
          maxLength: 30,
          size: 'max',
        }),
        run
      ),
      { seed: 5, numRuns: 15, endOnFailure: true }
    );
  }
);
