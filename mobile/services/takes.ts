import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

/** A take is a recording that is still on this device, named by its address. */
export interface TakeUpload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** Answers with the response's body, whatever its status. Rejects if none came. */
export async function postTake(
  take: string,
  { url, headers, signal, onProgress }: TakeUpload
): Promise<string> {
  const { body } = await new File(take).upload(url, {
    headers,
    signal,
    // A background session waits for the network instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(bytesSent / totalBytes),
  });
  return body;
}

const allTakes = (): Directory => new Directory(Paths.cache, 'takes');

function discard(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** Files a recording under what it is for, where `keptTake` finds it after a restart. */
export function keepTake(recorded: string, purpose: string): string {
  const folder = new Directory(allTakes(), purpose);
  discard(folder);
  folder.create({ intermediates: true });
  const file = new File(recorded);
  file.moveSync(folder);
  return file.uri;
}

export function keptTake(purpose: string): string | undefined {
  const folder = new Directory(allTakes(), purpose);
  return folder.exists ? folder.list()[0]?.uri : undefined;
}

export function dropTake(take: string): void {
  discard(new File(take));
}

export function dropAllTakes(): void {
  discard(allTakes());
}

/** Holds a take until the function that it answers with is called, which deletes it. */
export function holdTake(take: string): () => void {
  return () => {
    // Android takes the screens down when it closes an app; the member chose nothing.
    if (AppState.currentState !== 'background') dropTake(take);
  };
}
