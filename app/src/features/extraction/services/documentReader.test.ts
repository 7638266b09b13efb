import { readFileSync } from "node:fs";
import path from "node:path";

import { FakeFileStore } from "../../../../test/fakes/FakeFileStore";
import { FakeTextRecognizer } from "../../../../test/fakes/FakeTextRecognizer";
import { recognizeLayout } from "../../../../test/fixtures/extraction/layouts";
import {
  createPdf,
  SCAN_JPEG,
} from "../../../../test/fixtures/extraction/pdfs";

import {
  createDocumentReader,
  MAX_PAGE_COUNT,
  READ_TIMEOUT_MS,
} from "./documentReader";
import { withPdfDocument } from "./pdfjs";

const URI = "file:///cache/attachment";
const PERMIT =
  "# PORTE FEDERAL DE ARMA\nCertificado nº: A07988595\nValidade: 02/03/2030\nNome: Heloísa Exemplar Simulado";
const PERMIT_FIELDS = {
  kind: "carry",
  number: "A07988595",
  expiryDate: "2030-03-02",
};
const TRANSFORM_TIMEOUT_MS = 300_000;
const NATIVE_JSON = { parse: JSON.parse, stringify: JSON.stringify };

function setUp() {
  const fileStore = new FakeFileStore();
  const textRecognizer = new FakeTextRecognizer(fileStore);
  const reader = createDocumentReader({ fileStore, textRecognizer });
  const controller = new AbortController();
  const readFile = (bytes: Uint8Array, mime: "pdf" | "jpeg" = "pdf") => {
    fileStore.writeFile(URI, bytes);
    return reader.readDocument({ uri: URI, mime }, controller.signal);
  };
  return { fileStore, textRecognizer, controller, readFile };
}

const waitForTimer = () => new Promise((resolve) => setTimeout(resolve, 0));

// With a cold cache, Jest takes longer than the reader's timeout to transform pdf.js.
beforeAll(async () => {
  const { signal } = new AbortController();
  await withPdfDocument(await createPdf([""]), signal, async () => undefined);
}, TRANSFORM_TIMEOUT_MS);

let warn: jest.SpyInstance;
beforeEach(() => {
  warn = jest.spyOn(console, "warn").mockImplementation();
});
afterEach(() => {
  warn.mockRestore();
  jest.useRealTimers();
});

describe("a PDF with text", () => {
  test("is read by position when its content lists all labels before all values", async () => {
    const bytes = readFileSync(
      path.join(
        __dirname,
        "../../../../test/fixtures/extraction/craf-labels-first.pdf",
      ),
    );
    expect(await setUp().readFile(bytes)).toEqual({
      kind: "craf",
      number: "981084306",
      issueDate: null,
      expiryDate: "2030-03-18",
      firearmType: "pistol",
      make: "TAURUS (FORJAS TAURUS S.A.)",
      model: "PT 58 HC",
      calibre: ".380",
      serial: "KTR551919",
      registrationNo: "2024/948645048-02",
    });
  });

  test("is read with Expo's structuredClone polyfill, which rejects null options", async () => {
    expect(() => structuredClone({}, null as never)).toThrow();
    expect(await setUp().readFile(await createPdf([PERMIT]))).toMatchObject(
      PERMIT_FIELDS,
    );
  });

  test("leaves the native JSON functions in place", async () => {
    await setUp().readFile(await createPdf([PERMIT]));
    expect({ parse: JSON.parse, stringify: JSON.stringify }).toEqual(
      NATIVE_JSON,
    );
  });

  test("is read through a diagonal watermark", async () => {
    const bytes = await createPdf([PERMIT], { watermark: "2030 CÓPIA" });
    expect(await setUp().readFile(bytes)).toMatchObject(PERMIT_FIELDS);
  });

  test("is read up to the last page within the limit", async () => {
    const pages = [
      PERMIT,
      ...Array<string>(MAX_PAGE_COUNT - 2).fill(""),
      "Calibre: 9mm",
    ];
    expect(await setUp().readFile(await createPdf(pages))).toMatchObject({
      calibre: "9mm",
    });
  });

  test("is read with 29,000 more characters on its page", async () => {
    const bytes = await createPdf([PERMIT], { fillerLength: 29_000 });
    expect(await setUp().readFile(bytes)).toMatchObject(PERMIT_FIELDS);
  });

  test("is read when only an owner password restricts it", async () => {
    const bytes = await createPdf([PERMIT], {
      encryption: { ownerPassword: "owner" },
    });
    expect(await setUp().readFile(bytes)).toMatchObject(PERMIT_FIELDS);
  });

  test("lets timers run between pages", async () => {
    const bytes = await createPdf(Array<string>(10).fill(PERMIT));
    let tickCount = 0;
    const interval = setInterval(() => tickCount++, 0);
    await setUp().readFile(bytes);
    clearInterval(interval);
    expect(tickCount).toBeGreaterThanOrEqual(9);
  });
});

describe("a scanned PDF", () => {
  test("is read by passing its JPEG to the recognizer", async () => {
    const { textRecognizer, readFile } = setUp();
    textRecognizer.result = recognizeLayout(PERMIT);
    expect(await readFile(await createPdf([SCAN_JPEG]))).toMatchObject(
      PERMIT_FIELDS,
    );
    expect(textRecognizer.images).toEqual([SCAN_JPEG]);
  });

  test("is read when only an owner password restricts it", async () => {
    const { textRecognizer, readFile } = setUp();
    await readFile(
      await createPdf([SCAN_JPEG], { encryption: { ownerPassword: "owner" } }),
    );
    expect(textRecognizer.images).toEqual([SCAN_JPEG]);
  });

  test("combines text pages with scanned pages", async () => {
    const { textRecognizer, readFile } = setUp();
    textRecognizer.result = recognizeLayout("Nº da Arma: KNG291268");
    const fields = await readFile(await createPdf([PERMIT, SCAN_JPEG]));
    expect(fields).toMatchObject({ ...PERMIT_FIELDS, serial: "KNG291268" });
  });

  test.each([
    ["succeeds", recognizeLayout(PERMIT)],
    ["fails", new Error("Recognition failed")],
  ])(
    "leaves no temporary file or open handle when recognition %s",
    async (_outcome, result) => {
      const { fileStore, textRecognizer, readFile } = setUp();
      textRecognizer.result = result;
      await readFile(await createPdf([SCAN_JPEG]));
      expect([fileStore.listTree(), fileStore.openHandleCount]).toEqual([
        [URI],
        0,
      ]);
    },
  );

  test("stops at the current page and removes its file when aborted", async () => {
    const { fileStore, textRecognizer, controller, readFile } = setUp();
    textRecognizer.result = new Promise(() => undefined);
    const reading = readFile(await createPdf([SCAN_JPEG, SCAN_JPEG]));
    while (textRecognizer.images.length === 0) await waitForTimer();
    controller.abort();
    expect(await reading).toBeNull();
    expect([fileStore.listTree(), textRecognizer.images.length]).toEqual([
      [URI],
      1,
    ]);
  });
});

test("a photo is read by the recognizer", async () => {
  const { textRecognizer, readFile } = setUp();
  textRecognizer.result = recognizeLayout(PERMIT, 4);
  expect(await readFile(SCAN_JPEG, "jpeg")).toMatchObject(PERMIT_FIELDS);
});

describe("the result is null for", () => {
  test.each([
    [
      "a password-protected PDF",
      () =>
        createPdf([PERMIT], {
          encryption: { ownerPassword: "owner", userPassword: "secret" },
        }),
    ],
    ["a truncated PDF", async () => (await createPdf([PERMIT])).slice(0, 400)],
    ["an empty file", async () => new Uint8Array()],
    [
      "an unrelated PDF",
      () => createPdf(["# CONTA DE ENERGIA\nVencimento: 17/05/2026"]),
    ],
    [
      "a page of over 30,000 characters",
      () => createPdf([PERMIT], { fillerLength: 30_000 }),
    ],
    ["a PDF of 500 pages", () => createPdf(Array<string>(500).fill(PERMIT))],
  ])("%s", async (_description, createBytes) => {
    expect(await setUp().readFile(await createBytes())).toBeNull();
  });

  test("a recognizer that does not answer before the timeout", async () => {
    jest.useFakeTimers();
    const { textRecognizer, readFile } = setUp();
    textRecognizer.result = new Promise(() => undefined);
    const reading = readFile(SCAN_JPEG, "jpeg");
    await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
    expect(await reading).toBeNull();
  });

  test("a PDF whose reading is aborted, without logging a failure", async () => {
    const { controller, readFile } = setUp();
    const reading = readFile(
      await createPdf(Array<string>(MAX_PAGE_COUNT).fill(PERMIT)),
    );
    await waitForTimer();
    controller.abort();
    expect(await reading).toBeNull();
    await waitForTimer();
    expect(warn).not.toHaveBeenCalled();
  });
});
