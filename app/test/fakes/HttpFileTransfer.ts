import { request as sendRequest, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";

import type { FileTransfer, TransferResponse } from "@/platform/fileTransfer";

import type { FakeFileStore } from "./FakeFileStore";

type TransferRequest = Parameters<FileTransfer["upload"]>[0];

/** Uses node:http because the Jest presets replace `fetch`. */
export class HttpFileTransfer implements FileTransfer {
  constructor(private readonly fileStore: FakeFileStore) {}

  async upload(request: TransferRequest): Promise<TransferResponse> {
    const bytes = this.fileStore.readFile(request.fileUri);
    const { status, body } = await exchange("PUT", request, bytes);
    return { status, body: body.toString() };
  }

  async download(request: TransferRequest): Promise<number> {
    const { status, body } = await exchange("GET", request);
    if (status >= 200 && status < 300) {
      this.fileStore.assertSpace(body.length);
      this.fileStore.writeFile(request.fileUri, body);
    }
    return status;
  }
}

async function exchange(
  method: "GET" | "PUT",
  { url, headers }: TransferRequest,
  bytes?: Uint8Array,
) {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    sendRequest(url, { method, headers, agent: false }, resolve)
      .on("error", reject)
      .end(bytes);
  });
  return { status: response.statusCode ?? 0, body: await buffer(response) };
}
