interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface RecognizedElement {
  text: string;
  /** In image pixels. */
  frame?: Frame;
}

interface RecognizedLine extends RecognizedElement {
  elements: RecognizedElement[];
}

export interface RecognizedText {
  blocks: { lines: RecognizedLine[] }[];
}

export interface TextRecognizer {
  /** `jpegUri` is a local JPEG file. */
  recognize(jpegUri: string): Promise<RecognizedText>;
}
