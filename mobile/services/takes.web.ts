import type { TakeUpload } from './takes';

const blobs = new Map<string, Blob>();

export function takeOf(blob: Blob): string {
  const take = URL.createObjectURL(blob);
  blobs.set(take, blob);
  return take;
}

/** `fetch` reports no upload progress. */
export function postTake(
  take: string,
  { url, headers, signal, onProgress }: TakeUpload
): Promise<string> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onload = () => resolve(request.responseText);
    request.onerror = reject;
    request.onabort = reject;
    signal.addEventListener('abort', () => request.abort());
    request.send(blobs.get(take));
  });
}

// A take lives in the page's memory, so none is left after a reload.
export const keepTake = (recorded: string): string => recorded;
export const keptTake = (): undefined => undefined;
export const dropAllTakes = (): void => blobs.clear();

export function dropTake(take: string): void {
  blobs.delete(take);
  URL.revokeObjectURL(take);
}

/** While a take is held, the browser asks before it closes or reloads the page. */
export function holdTake(take: string): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => {
    window.removeEventListener('beforeunload', ask);
    dropTake(take);
  };
}
