export function ClipsMount(): null {
  return null;
}
