/** A copy of the chosen file in the cache. The caller removes it. */
export interface ChosenFile {
  uri: string;
  name: string;
}

/** Each picker resolves to null when the user cancels. */
export interface FilePicker {
  /** Files, filtered to PDFs and images. */
  pickDocument(): Promise<ChosenFile | null>;
  /** Files, unfiltered. */
  pickAnyFile(): Promise<ChosenFile | null>;
  /** Gallery. */
  pickImage(): Promise<ChosenFile | null>;
  /** Removes the copies that a picker or the image encoder left in the cache when the process died. */
  removeAbandonedCopies(): void;
}
