/** Right-to-left scripts, and the controls that turn text around. */
const TURNS_AROUND =
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * A member's words, ready to go into an English sentence. The isolate keeps their direction to themselves;
 * the mark before it is for text views, which take a sentence's direction from its first letter.
 */
export function inSentence(words: string): string {
  return TURNS_AROUND.test(words) ? `\u200e\u2068${words}\u2069` : words;
}
