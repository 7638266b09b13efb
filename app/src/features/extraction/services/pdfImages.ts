import type { PDFDict, PDFRawStream } from "@cantoo/pdf-lib";

type PdfLib = typeof import("@cantoo/pdf-lib");

/** Smaller images are logos, seals and signatures. */
const MIN_LONG_SIDE_PX = 600;
const MIN_SHORT_SIDE_PX = 300;
const MAX_FORM_DEPTH = 3;

/** The JPEG scans on each page. An image that several pages share is listed for the first only. */
export async function readPdfJpegs(bytes: Uint8Array): Promise<Uint8Array[][]> {
  const pdfLib = await import("@cantoo/pdf-lib");
  // The empty password opens a file that only restricts printing or copying.
  const document = await pdfLib.PDFDocument.load(bytes, {
    password: "",
    updateMetadata: false,
  });
  const visited = new Set<PDFRawStream>();
  return document
    .getPages()
    .map((page) =>
      findScans(pdfLib, page.node.Resources(), visited, 0).flatMap((image) =>
        getJpegBytes(pdfLib, image),
      ),
    );
}

function findScans(
  pdfLib: PdfLib,
  resources: PDFDict | undefined,
  visited: Set<PDFRawStream>,
  depth: number,
): PDFRawStream[] {
  const { PDFDict, PDFName, PDFNumber, PDFRawStream } = pdfLib;
  const objects = resources?.lookupMaybe(PDFName.of("XObject"), PDFDict);
  if (!objects || depth > MAX_FORM_DEPTH) return [];
  return objects.keys().flatMap((name) => {
    const stream = objects.lookup(name);
    if (!(stream instanceof PDFRawStream) || visited.has(stream)) return [];
    visited.add(stream);
    const formResources = stream.dict.lookupMaybe(
      PDFName.of("Resources"),
      PDFDict,
    );
    if (formResources)
      return findScans(pdfLib, formResources, visited, depth + 1);
    const sides = ["Width", "Height"].map(
      (key) =>
        stream.dict.lookupMaybe(PDFName.of(key), PDFNumber)?.asNumber() ?? 0,
    );
    return Math.max(...sides) >= MIN_LONG_SIDE_PX &&
      Math.min(...sides) >= MIN_SHORT_SIDE_PX
      ? [stream]
      : [];
  });
}

/** Undoes any filters that wrap the JPEG. Returns nothing for an image in another format. */
function getJpegBytes(pdfLib: PdfLib, image: PDFRawStream): Uint8Array[] {
  const { decodePDFRawStream, PDFArray, PDFName, PDFRawStream } = pdfLib;
  const filter = image.dict.lookup(PDFName.of("Filter"));
  const filters = filter instanceof PDFArray ? filter.asArray() : [filter];
  if (filters.at(-1) !== PDFName.of("DCTDecode")) return [];
  if (filters.length === 1) return [image.contents];
  const outerFilters = image.dict.context.obj({ Filter: filters.slice(0, -1) });
  return [
    decodePDFRawStream(PDFRawStream.of(outerFilters, image.contents)).decode(),
  ];
}
