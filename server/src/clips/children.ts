import { constants, getPriority, setPriority } from 'node:os';

const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;

/** Lets the API have the processor before a child that has just started. */
export function lowerPriority(child: { pid?: number }): void {
  const priority = Math.min(
    getPriority() + PRIORITY_BELOW_NORMAL,
    PRIORITY_LOW
  );
  if (child.pid !== undefined) setPriority(child.pid, priority);
}
