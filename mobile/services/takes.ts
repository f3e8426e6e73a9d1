import { File } from 'expo-file-system';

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

/** Holds a take until the function that it answers with is called, which deletes it. */
export function holdTake(take: string): () => void {
  return () => {
    const file = new File(take);
    if (file.exists) file.delete();
  };
}
