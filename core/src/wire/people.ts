import { z } from 'zod';
import { Id } from './common';

/** All that one member may know about another. */
export const Person = z.object({
  id: Id,
  displayName: z.string(),
  age: z.number(),
  gender: z.string().optional(),
  interest: z.string().optional(),
  posterUrl: z.string().optional(),
  /** Set on the sample members of local mode. */
  sample: z.literal(true).optional(),
});
export type Person = z.infer<typeof Person>;
