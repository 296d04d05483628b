/** Narration files kept on the phone, keyed by their absolute URL. */
export interface AudioCache {
  getLocalUri(url: string): Promise<string | null>;
  /** Stores `url` unless it is cached. Rejects, storing nothing, unless it is a whole MP3. */
  downloadAudio(url: string): Promise<void>;
  /** Deletes every file but those of `urls`. */
  retainAudio(urls: string[]): Promise<void>;
}

/** Returns true if `header` opens with an ID3 tag or an MPEG frame, unlike a portal's HTML. */
export function isMp3Header([first, second = 0, third]: Uint8Array): boolean {
  const hasId3Tag = first === 0x49 && second === 0x44 && third === 0x33;
  return hasId3Tag || (first === 0xff && second >= 0xe0);
}
