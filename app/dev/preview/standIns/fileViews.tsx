import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { ScrollView } from "react-native";

import type {
  FileViews,
  PdfViewProps,
  PhotoViewProps,
} from "@/platform/fileViews";
import { PhotoView as ZoomablePhoto } from "@/platform/native/PhotoView";

import type { BrowserFileStore } from "./BrowserFileStore";

const PAGE_WIDTH_PX = 1200;

async function renderPdfPages(
  data: Uint8Array,
  password?: string,
): Promise<string[]> {
  const pdfjs = await import("pdfjs-dist/legacy/build/pdf.mjs");
  pdfjs.GlobalWorkerOptions.workerSrc = "/workers/pdf.js";
  const task = pdfjs.getDocument({ data, password });
  try {
    const pdf = await task.promise;
    const pageUrls: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const scale = PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement("canvas");
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      pageUrls.push(canvas.toDataURL());
    }
    return pageUrls;
  } finally {
    await task.destroy();
  }
}

export function createFileViews(fileStore: BrowserFileStore): FileViews {
  function PdfView({ uri, password, onError }: PdfViewProps) {
    const [pageUrls, setPageUrls] = useState<string[]>([]);
    const reportError = useEffectEvent(({ name }: Error) =>
      onError(name === "PasswordException" ? "password" : "damaged"),
    );
    useEffect(() => {
      renderPdfPages(fileStore.readFile(uri), password).then(
        setPageUrls,
        (error: Error) => reportError(error),
      );
    }, [uri, password]);
    return (
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: "center",
          gap: 8,
        }}
      >
        {pageUrls.map((url, index) => (
          <img
            key={index}
            src={url}
            alt=""
            width="100%"
            data-testid="pdf-page"
          />
        ))}
      </ScrollView>
    );
  }

  function PhotoView({ uri, onError }: PhotoViewProps) {
    const url = useMemo(
      () => URL.createObjectURL(fileStore.readBlob(uri)),
      [uri],
    );
    return <ZoomablePhoto uri={url} onError={onError} />;
  }

  return { PdfView, PhotoView };
}
