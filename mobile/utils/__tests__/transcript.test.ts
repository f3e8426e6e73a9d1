import fc from 'fast-check';
import {
  asking,
  EMPTY_TRANSCRIPT,
  trimmed,
  withMessage,
  withNewestPage,
  withOlderPage,
} from '../transcript';

const PAGE = 3;
const numbered = n => ({ id: `m${n}`, createdAt: String(n).padStart(4, '0') });
const pageOf = messages => ({
  messages: messages.slice(-PAGE),
  nextCursor: messages.length > PAGE ? 'more' : null,
});

const STEPS = ['heard', 'missed', 'refetch', 'overtaken', 'older', 'trim'];

it('holds the whole chat once refetched and paged back, whatever was missed', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...STEPS), { size: 'medium' }),
      steps => {
        const server = [];
        let held = EMPTY_TRANSCRIPT;
        const missed = () => server.push(numbered(server.length));
        const heard = () => {
          missed();
          held = withMessage(held, server.at(-1));
        };
        const refetch = (meanwhile = () => {}) => {
          held = asking(held);
          const page = pageOf(server);
          meanwhile();
          held = withNewestPage(held, page);
        };
        const older = () => {
          if (!held.loaded || !held.hasOlder) return;
          const [first] = held.messages;
          const page = pageOf(server.slice(0, server.indexOf(first)));
          held = withOlderPage(held, first.id, page);
        };
        const overtaken = () => refetch(heard);
        const trim = () => (held = trimmed(held, PAGE));
        const run = { heard, missed, refetch, overtaken, older, trim };
        for (const step of steps) run[step]();

        overtaken();
        while (held.hasOlder) older();
        expect(held.messages).toEqual(server);
      }
    ),
    { seed: 11, numRuns: 300 }
  );
});

it('drops a last message that was removed while the app was away', () => {
  const [kept, removed] = [numbered(1), numbered(2)];
  const held = withNewestPage(EMPTY_TRANSCRIPT, pageOf([kept, removed]));
  expect(withNewestPage(asking(held), pageOf([kept])).messages).toEqual([kept]);
});
