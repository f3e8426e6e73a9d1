/** Where a clip's two files are: on the server, or on this device. */
export interface ClipFiles {
  videoUrl: string;
  posterUrl: string;
}

/** Clips kept on this device, by clip id. */
export interface ClipShelf {
  /** The clips that are whole. What is left of broken downloads is cleared. */
  open(): Promise<Record<string, ClipFiles>>;
  save(
    clipId: string,
    from: ClipFiles,
    signal: AbortSignal
  ): Promise<ClipFiles>;
  remove(clipId: string): Promise<void>;
  clear(): Promise<void>;
}
