interface TransferRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/** Streams files outside the JavaScript heap. Both resolve on any HTTP status and reject on a network failure. */
export interface FileTransfer {
  /** Sends the file as the body of a PUT. */
  upload(request: TransferRequest): Promise<TransferResponse>;
  /** Writes the body of a successful GET to `fileUri`, and resolves to the status. */
  download(request: TransferRequest): Promise<number>;
}
