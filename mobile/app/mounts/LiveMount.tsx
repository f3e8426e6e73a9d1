export function LiveMount(): null {
  return null;
}
