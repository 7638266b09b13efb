/** A copy of the chosen file in the cache. The caller removes it. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Each picker resolves to null when the user cancels. */
export interface FilePicker {
  /** Files, filtered to PDFs and images. */
  pickDocument(): Promise<PickedFile | null>;
  /** Files, unfiltered. */
  pickAnyFile(): Promise<PickedFile | null>;
  /** Gallery. */
  pickImage(): Promise<PickedFile | null>;
  /** Removes the copies that a picker or the image encoder left in the cache when the process died. */
  removeAbandonedCopies(): void;
}
