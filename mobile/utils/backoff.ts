const FIRST_MS = 500;
const LONGEST_MS = 15_000;

/** The wait after this many failures in a row, with jitter so that phones do not return in step. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1));
  return ceiling * (0.6 + Math.random() * 0.4);
}
