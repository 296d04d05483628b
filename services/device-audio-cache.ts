import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { isMp3Header, type AudioCache } from "./audio-cache";

function readHeader(file: File): Uint8Array {
  const handle = file.open();
  try {
    return handle.readBytes(3);
  } finally {
    handle.close();
  }
}

export function createDeviceAudioCache(): AudioCache {
  // The system may purge the cache directory at any time, so whole files live here.
  const directory = new Directory(Paths.document, "narration");
  directory.create({ idempotent: true });

  function getFile(url: string): File {
    return new File(directory, Paths.basename(url));
  }

  async function storeFile(url: string): Promise<void> {
    const download = new File(Paths.cache, `${randomUUID()}.part`);
    await File.downloadFileAsync(url, download);
    if (!isMp3Header(readHeader(download))) {
      download.delete();
      throw new Error(`The response from ${url} is not an MP3 file.`);
    }
    download.move(getFile(url));
  }

  const downloadsByUrl = new Map<string, Promise<void>>();

  return {
    async getLocalUri(url) {
      const file = getFile(url);
      return file.exists ? file.uri : null;
    },

    async downloadAudio(url) {
      if (getFile(url).exists) {
        return;
      }
      const download =
        downloadsByUrl.get(url) ??
        storeFile(url).finally(() => downloadsByUrl.delete(url));
      downloadsByUrl.set(url, download);
      await download;
    },

    async retainAudio(urls) {
      const retainedNames = urls.map((url) => getFile(url).name);
      for (const entry of directory.list()) {
        if (!retainedNames.includes(entry.name)) {
          entry.delete();
        }
      }
    },
  };
}
