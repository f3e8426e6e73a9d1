export function SparksMount(): null {
  return null;
}
