// A phone runs one copy of the app. See the web twin.

export function markTabInRoom(): () => void {
  return () => undefined;
}

export async function isAnyTabInRoom(): Promise<boolean> {
  return false;
}
