// Tabs share what the app stores, but a lock goes with the tab that holds it.
const LOCK = 'in-room';
/** Missing on a page served without HTTPS. */
const locks: LockManager | undefined = navigator.locks;

/** Lasts until the returned function is called, or the tab closes. */
export function markTabInRoom(): () => void {
  let unmark = (): void => undefined;
  const marked = new Promise<void>(resolve => (unmark = resolve));
  void locks?.request(LOCK, () => marked);
  return unmark;
}

export async function isAnyTabInRoom(): Promise<boolean> {
  const state = await locks?.query();
  return state?.held?.some(({ name }) => name === LOCK) ?? false;
}
