import type { FileSharing } from "@/services/file-sharing";

/** Downloads the file, as a desktop browser has no share sheet. */
export const previewFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: async () => undefined,
};
