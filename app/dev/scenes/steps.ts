import sharp from "sharp";

import { addDays, toCalendarDate } from "@/common/dates/calendarDate";

import type { ChosenFile, PreviewApp } from "../browser/PreviewApp";
import { describeSample, drawSamplePdf } from "../preview/samples/sampleFiles";
import { typicalSet } from "../preview/samples/sampleSets";

export const PISTOL_NAME = "Taurus G3";

export async function openPistolDocument(
  app: PreviewApp,
  kind: "transit" | "craf",
): Promise<void> {
  await app.tap(PISTOL_NAME);
  await app.tap(app.t(`documents.kinds.${kind}`));
}

export async function openNewDocumentForm(app: PreviewApp): Promise<void> {
  await app.tap(PISTOL_NAME);
  await app.tap(app.t("documents.add"));
}

export async function attachFile(
  app: PreviewApp,
  file: ChosenFile,
): Promise<void> {
  await app.tap(app.t("attachments.attach"));
  await app.chooseFile(app.t("attachments.files"), file);
}

export async function createPermitPdf(
  userPassword?: string,
): Promise<ChosenFile> {
  const today = toCalendarDate(Date.now());
  const pdf = await drawSamplePdf(
    describeSample(
      {
        kind: "transit",
        number: "2027000163",
        issueDate: today,
        expiryDate: addDays(today, 180),
      },
      typicalSet.firearms[0],
    ),
  );
  if (userPassword) pdf.encrypt({ userPassword });
  return {
    name: "guia-de-trafego.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(await pdf.save()),
  };
}

export async function createBlankPhoto(): Promise<ChosenFile> {
  const create = {
    width: 800,
    height: 600,
    channels: 3,
    background: "#ddd",
  } as const;
  return {
    name: "IMG_0412.jpg",
    mimeType: "image/jpeg",
    buffer: await sharp({ create }).jpeg().toBuffer(),
  };
}
