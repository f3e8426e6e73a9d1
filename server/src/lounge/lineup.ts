import type { Candidate } from './candidates';

/** A page in the making. It admits each author once, and each Team once. */
export class Lineup {
  constructor(private readonly admitted = new Set<string>()) {}

  copy(): Lineup {
    return new Lineup(new Set(this.admitted));
  }

  /** The first `count` of `candidates` that are not in the page yet. */
  admit(candidates: Candidate[], count = Infinity): Candidate[] {
    const added: Candidate[] = [];
    for (const candidate of candidates) {
      const key = candidate.teamId ?? candidate.authorId;
      if (added.length >= count || this.admitted.has(key)) continue;
      this.admitted.add(key);
      added.push(candidate);
    }
    return added;
  }
}
