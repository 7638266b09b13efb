import { listFiles } from "../support/phone";
import { respondWith } from "../support/server/NetworkProxy";
import {
  closePhones,
  createPdf,
  createPhonePair,
  hashBytes,
  syncInOrder,
  TestPhone,
} from "../support/server/TestPhone";
import { waitUntil } from "../support/server/waitUntil";

const PDF = createPdf("CRAF");
const SHA256 = hashBytes(PDF);
const NGINX_413 = respondWith(
  413,
  "<html><h1>413 Request Entity Too Large</h1></html>",
);

const getTransferState = (phone: TestPhone) =>
  phone.services.mediaTransfer.store.getState()[SHA256];

async function createPairWithUpload() {
  const [first, second] = await createPhonePair();
  const documentId = await first.addDocument({ pdf: PDF });
  await first.sync();
  return { first, second, documentId };
}

afterEach(closePhones);

describe("an attachment", () => {
  it("reaches the second phone, and leaves no plaintext in either cache", async () => {
    const { first, second, documentId } = await createPairWithUpload();

    await second.sync();

    expect(await second.hashFile(second.getAttachmentOf(documentId))).toBe(
      SHA256,
    );
    expect([
      ...listFiles(first.platform, "cache"),
      ...listFiles(second.platform, "cache"),
    ]).toEqual([]);
  });

  it("keeps its file when its record is pulled again", async () => {
    const { first, documentId } = await createPairWithUpload();
    const attachment = first.getAttachmentOf(documentId);
    await first.services.changeQueue.removeCursor();

    await first.sync();

    expect(first.getAttachmentOf(documentId)).toEqual(attachment);
    expect(first.network.countRequests("GET /media")).toBe(0);
  });

  it("is transferred once when two documents share its file", async () => {
    const [first, second] = await createPhonePair();
    await first.addDocument({ pdf: PDF });
    await first.addDocument({ pdf: PDF });

    await syncInOrder(first, second);

    expect(first.network.countRequests("PUT /media")).toBe(1);
    expect(second.network.countRequests("GET /media")).toBe(1);
    const hashes = second.records.attachments.map((row) =>
      second.hashFile(row),
    );
    expect(await Promise.all(hashes)).toEqual([SHA256, SHA256]);
  });

  it("loses its file when the other phone deletes the document", async () => {
    const { first, second, documentId } = await createPairWithUpload();
    await second.sync();

    await second.deleteDocument(documentId);
    await syncInOrder(second, first);

    expect(listFiles(first.platform, "documents")).toEqual([]);
  });

  it("leaves no file when it is deleted during its download", async () => {
    const { second, documentId } = await createPairWithUpload();
    second.network.intercept("GET /media", async (forward) => {
      await second.deleteDocument(documentId);
      return forward();
    });

    await second.sync();

    expect(second.records.attachments).toEqual([]);
    expect(listFiles(second.platform, "documents")).toEqual([]);
  });
});

describe("an attachment added to a document that another phone deletes later", () => {
  async function createOrphan() {
    const [first, second] = await createPhonePair();
    const documentId = await first.addDocument({ pdf: PDF });
    // The second phone deletes the document without having seen its attachment.
    second.services.repository.documents.upsert([
      first.getDocument(documentId),
    ]);
    const backup = await first.exportBackup();
    await second.deleteDocument(documentId);
    await second.sync();
    return { first, second, documentId, backup };
  }

  it("is deleted on both phones, with its file", async () => {
    const { first, second } = await createOrphan();

    await syncInOrder(first, second);

    expect(first.records.attachments).toEqual([]);
    expect(second.records.attachments).toEqual([]);
    expect(listFiles(first.platform, "documents")).toEqual([]);
  });

  it("survives when the document is restored before that deletion gets through", async () => {
    const { first, second, documentId, backup } = await createOrphan();
    const stopDropping = first.network.intercept(
      "POST /sync",
      async (forward, body) =>
        body.includes('"deleted":true') ? null : forward(),
    );
    expect(await first.services.sync.syncNow()).toBe("unreachable");
    stopDropping();

    await second.restoreBackup(backup);
    await syncInOrder(second, first, second);

    expect(await first.hashFile(first.getAttachmentOf(documentId))).toBe(
      SHA256,
    );
  });
});

describe("a download", () => {
  it("is discarded when its hash differs", async () => {
    const { second, documentId } = await createPairWithUpload();
    second.network.intercept(
      "GET /media",
      respondWith(200, "%PDF-1.4 truncated"),
    );

    await second.sync();

    expect(second.getAttachmentOf(documentId).localPath).toBeNull();
    expect(getTransferState(second)).toBe("failed");
    expect(listFiles(second.platform, "documents")).toEqual([]);
  });

  it("names a full disk as the cause", async () => {
    const { second } = await createPairWithUpload();
    second.platform.fileStore.capacityBytes = 0;

    await second.sync();

    expect(getTransferState(second)).toBe("diskFull");
  });

  it("is attempted again by downloadMissing", async () => {
    const { second, documentId } = await createPairWithUpload();
    second.network.interceptOnce("GET /media", respondWith(503));
    await second.sync();

    await second.services.mediaTransfer.downloadMissing();

    expect(await second.hashFile(second.getAttachmentOf(documentId))).toBe(
      SHA256,
    );
  });
});

describe("an upload", () => {
  it("refreshes a refused token", async () => {
    const phone = await TestPhone.createPremium();
    const documentId = await phone.addDocument({ pdf: PDF });
    phone.network.interceptOnce("PUT /media", respondWith(401));

    await phone.sync();

    expect(phone.getAttachmentOf(documentId).remoteKey).not.toBeNull();
    expect(phone.network.countRequests("POST /auth/refresh")).toBe(1);
  });

  it("is retried by itself after a server error", async () => {
    const phone = await TestPhone.createPremium();
    const documentId = await phone.addDocument({ pdf: PDF });
    phone.network.interceptOnce("PUT /media", respondWith(503));

    phone.start();

    await waitUntil(() => phone.getAttachmentOf(documentId).remoteKey);
    expect(phone.network.countRequests("PUT /media")).toBe(2);
  });

  it("that the server refuses does not hold up the next file", async () => {
    const phone = await TestPhone.createPremium();
    await phone.addDocument({ pdf: PDF });
    const documentId = await phone.addDocument({ pdf: createPdf("next") });
    phone.network.intercept(`PUT /media/${SHA256}`, respondWith(415));

    await phone.sync();

    expect(phone.getAttachmentOf(documentId).remoteKey).not.toBeNull();
    expect(phone.services.mediaTransfer.hasFailedFiles()).toBe(true);
  });

  it("names a full account as the cause", async () => {
    const phone = await TestPhone.createPremium();
    await phone.addDocument({ pdf: PDF });
    phone.network.intercept(
      "PUT /media",
      respondWith(409, '{"code":"quota_exceeded"}'),
    );

    await phone.sync();

    expect(getTransferState(phone)).toBe("quotaExceeded");
  });
});

describe("a proxy's HTML 413", () => {
  async function createPairWithRefusedUpload() {
    const [first, second] = await createPhonePair();
    const documentId = await first.addDocument({ pdf: PDF });
    first.network.interceptOnce("PUT /media", NGINX_413);
    await first.sync();
    return { first, second, documentId };
  }

  it("marks the file too large and stops automatic retries, across a restart", async () => {
    const { first } = await createPairWithRefusedUpload();

    await first.restart();
    await first.sync();
    await first.services.mediaTransfer.retryFailed();

    expect(getTransferState(first)).toBe("tooLarge");
    expect(first.network.countRequests("PUT /media")).toBe(1);
  });

  it("is cleared by the user's retry", async () => {
    const { first, second, documentId } = await createPairWithRefusedUpload();

    await first.services.mediaTransfer.retryFile(SHA256);
    await second.sync();

    expect(getTransferState(first)).toBeUndefined();
    expect(await second.hashFile(second.getAttachmentOf(documentId))).toBe(
      SHA256,
    );
  });
});
