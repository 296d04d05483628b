import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing } from "./file-sharing";

export function createDeviceFileSharing(): FileSharing {
  const directory = new Directory(Paths.cache, "shared");

  async function deleteSharedFiles(): Promise<void> {
    if (directory.exists) {
      directory.delete();
    }
  }

  return {
    deleteSharedFiles,

    // The file outlives the call: on Android, the receiving app can read it later.
    async shareJsonFile(fileName, json) {
      await deleteSharedFiles();
      directory.create();
      const file = new File(directory, fileName);
      file.create();
      file.write(json);
      await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },
  };
}
