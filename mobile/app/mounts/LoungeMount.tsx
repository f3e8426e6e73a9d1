export function LoungeMount(): null {
  return null;
}
