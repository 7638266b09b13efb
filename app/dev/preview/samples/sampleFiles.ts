import { PDFDocument, rgb, StandardFonts } from "@cantoo/pdf-lib";
import dayjs from "dayjs";

import type {
  DocumentFields,
  DocumentKind,
} from "@/features/documents/domain/document";
import type { FirearmFields } from "@/features/firearms/domain/firearm";

/** What a sample file shows. Each is marked as a specimen and imitates no official layout. */
export interface SampleContent {
  title: string;
  rows: [label: string, value: string][];
}

const SPECIMEN_NOTE = "MODELO SEM VALOR LEGAL";
const TITLES: Record<DocumentKind, string> = {
  craf: "CERTIFICADO DE REGISTRO DE ARMA DE FOGO",
  transit: "GUIA DE TRÁFEGO",
  report: "LAUDO DE CAPACIDADE TÉCNICA",
  cr: "CERTIFICADO DE REGISTRO",
  carry: "PORTE DE ARMA DE FOGO",
  authorization: "AUTORIZAÇÃO DE AQUISIÇÃO",
  other: "DECLARAÇÃO",
};

export function describeSample(
  document: Omit<DocumentFields, "notes">,
  firearm?: FirearmFields,
): SampleContent {
  const formatDate = (date: string | null) =>
    date ? dayjs(date).format("DD/MM/YYYY") : "";
  const rows: SampleContent["rows"] = [
    ["Número", document.number],
    ["Data de expedição", formatDate(document.issueDate)],
    ["Validade", formatDate(document.expiryDate)],
    ["Marca", firearm?.make ?? ""],
    ["Modelo", firearm?.model ?? ""],
    ["Calibre", firearm?.calibre ?? ""],
    ["Nº de série", firearm?.serial ?? ""],
  ];
  return {
    title: TITLES[document.kind],
    rows: rows.filter(([, value]) => value),
  };
}

export async function drawSamplePdf({
  title,
  rows,
}: SampleContent): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage([420, 595]);
  const green = rgb(0.09, 0.33, 0.24);
  page.drawRectangle({
    x: 18,
    y: 18,
    width: 384,
    height: 559,
    borderColor: green,
    borderWidth: 1.5,
  });
  page.drawRectangle({ x: 18, y: 507, width: 384, height: 70, color: green });
  page.drawText(title, {
    x: 38,
    y: 537,
    size: 14,
    font: boldFont,
    color: rgb(1, 1, 1),
  });
  rows.forEach(([label, value], index) => {
    const y = 465 - index * 52;
    page.drawText(`${label}:`, { x: 38, y, size: 12, font });
    page.drawText(value, { x: 180, y, size: 14, font: boldFont });
    page.drawRectangle({
      x: 38,
      y: y - 20,
      width: 344,
      height: 0.5,
      color: rgb(0.7, 0.7, 0.7),
    });
  });
  page.drawText(SPECIMEN_NOTE, { x: 38, y: 40, size: 10, font, color: green });
  return pdf;
}

/** Needs a browser. */
export async function drawSampleJpeg({
  title,
  rows,
}: SampleContent): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(1600, 1100);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  context.fillStyle = "#6b5a48";
  context.fillRect(0, 0, 1600, 1100);
  context.rotate(-0.008);
  context.fillStyle = "#eef3e6";
  context.roundRect(50, 66, 1490, 984, 36);
  context.fill();
  context.fillStyle = "#17402f";
  context.font = "bold 54px sans-serif";
  context.fillText(title, 120, 190);
  context.font = "46px sans-serif";
  rows.forEach(([label, value], index) =>
    context.fillText(`${label}: ${value}`, 120, 310 + index * 92),
  );
  context.font = "32px sans-serif";
  context.fillText(SPECIMEN_NOTE, 120, 990);
  const blob = await canvas.convertToBlob({ type: "image/jpeg" });
  return new Uint8Array(await blob.arrayBuffer());
}
