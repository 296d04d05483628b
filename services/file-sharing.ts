export interface FileSharing {
  /** Opens the system's share sheet, and resolves when it has closed. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}
