export function KnocksMount(): null {
  return null;
}
