import type { ComponentType } from "react";

export interface PdfViewProps {
  uri: string;
  password?: string;
  onError: (cause: "password" | "damaged") => void;
}

export interface PhotoViewProps {
  uri: string;
  onError: () => void;
}

/** Zoomable views of a local file. Each fills its parent. */
export interface FileViews {
  PdfView: ComponentType<PdfViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
