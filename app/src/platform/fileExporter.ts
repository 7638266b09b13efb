/** Hands a file in the cache to another app, under the file's own name. */
export interface FileExporter {
  /** Resolves when the share sheet closes, whether or not the user shared. */
  share(uri: string, mimeType: string): Promise<void>;
  /** Copies the file to a directory that the user chooses. Resolves to false on cancellation. */
  saveToDirectory(uri: string, mimeType: string): Promise<boolean>;
}
