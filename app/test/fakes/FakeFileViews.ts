import { createElement, useEffect } from "react";

import type {
  FileViews,
  PdfViewProps,
  PhotoViewProps,
} from "@/platform/fileViews";

import type { FakeFileStore } from "./FakeFileStore";
import { inspectPdf, isImage } from "./fileSignatures";

export interface FakeFileViews extends FileViews {
  /** Opens any PDF that has an /Encrypt dictionary. */
  pdfPassword: string;
}

/**
 * A readable file renders an element with the test id `pdf-view` or `photo-view` and a `uri` prop.
 * React Native is not imported, so that the benchmarks can load this module.
 */
export function createFakeFileViews(fileStore: FakeFileStore): FakeFileViews {
  const readFile = (uri: string) =>
    fileStore.exists(uri) ? fileStore.readFile(uri) : new Uint8Array();

  function findPdfError(uri: string, password?: string) {
    const state = inspectPdf(readFile(uri));
    if (state === "damaged") return state;
    const isLocked = state === "encrypted" && password !== views.pdfPassword;
    return isLocked ? "password" : null;
  }

  function PdfView({ uri, password, onError }: PdfViewProps) {
    const error = findPdfError(uri, password);
    useEffect(() => {
      if (error) onError(error);
    }, [error, onError]);
    return error ? null : createElement("View", { testID: "pdf-view", uri });
  }

  function PhotoView({ uri, onError }: PhotoViewProps) {
    const isReadable = isImage(readFile(uri));
    useEffect(() => {
      if (!isReadable) onError();
    }, [isReadable, onError]);
    return isReadable
      ? createElement("View", { testID: "photo-view", uri })
      : null;
  }

  const views = { PdfView, PhotoView, pdfPassword: "secret" };
  return views;
}
