import { isMp3Header, type AudioCache } from "@/services/audio-cache";

const CACHE_NAME = "narration";

export const previewAudioCache: AudioCache = {
  async getLocalUri(url) {
    const response = await caches.match(url);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async downloadAudio(url) {
    if (await caches.match(url)) {
      return;
    }
    const response = await fetch(url);
    if (!isMp3Header(new Uint8Array(await response.clone().arrayBuffer()))) {
      throw new Error(`The response from ${url} is not an MP3 file.`);
    }
    await (await caches.open(CACHE_NAME)).put(url, response);
  },

  async retainAudio(urls) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (!urls.includes(request.url)) {
        await cache.delete(request);
      }
    }
  },
};
