import { act, screen, waitFor } from "@testing-library/react-native";

import type { RecognizedText } from "@/platform/textRecognizer";

import type { FakePlatform } from "../fakes/createFakePlatform";
import { recognizeLayout } from "../fixtures/extraction/layouts";
import { PHOTO_FILE, TRUNCATED_PDF_FILE } from "../support/files";
import { addFirearm, countRows } from "../support/phone";
import { openApp } from "../support/renderApp";
import {
  attachFrom,
  openPersonalDocumentForm,
  press,
  typeText,
} from "../support/user";

const CRAF = `# CERTIFICADO DE REGISTRO FEDERAL DE ARMA DE FOGO
Nº do Registro: 904417321
Data de Emissão: 05/03/2022
Data de Validade: 05/03/2032
Espécie: PISTOLA
Marca: TAURUS
Modelo: G3
Calibre: 9x19mm
Nº da Arma: ACB482913`;
const CARRY_PERMIT =
  "# PORTE FEDERAL DE ARMA\nCertificado Nº: A00012345\nValidade: 02/03/2030\nMarca: GLOCK";

async function attachPhoto(
  platform: FakePlatform,
  result: RecognizedText | Promise<RecognizedText>,
) {
  platform.textRecognizer.result = result;
  platform.filePicker.enqueue(PHOTO_FILE);
  await attachFrom("Gallery");
}

async function startSlowAnalysis() {
  const platform = await openApp();
  await openPersonalDocumentForm();
  const { promise, resolve } = Promise.withResolvers<RecognizedText>();
  await attachPhoto(platform, promise);
  await screen.findByText("Reading the document…");
  return () => act(async () => resolve(recognizeLayout(CARRY_PERMIT)));
}

async function attachCrafToFirearm(fields: Parameters<typeof addFirearm>[1]) {
  const platform = await openApp((services) => addFirearm(services, fields));
  await press(/Taurus/);
  await press("Add document");
  await attachPhoto(platform, recognizeLayout(CRAF));
  await screen.findByText(/filled from the file/);
}

describe("the document form", () => {
  test("a value typed during the analysis is kept", async () => {
    const finishAnalysis = await startSlowAnalysis();
    await typeText("Expiry date", "01/01/2029");

    await finishAnalysis();

    await waitFor(() =>
      expect(screen.getByLabelText("Number")).toHaveDisplayValue("A00012345"),
    );
    expect(screen.getByLabelText("Expiry date")).toHaveDisplayValue(
      "1 Jan 2029",
    );
  });

  test("a cancelled analysis fills nothing and keeps the file", async () => {
    const finishAnalysis = await startSlowAnalysis();

    await press("Stop reading");
    await finishAnalysis();

    expect(screen.getByLabelText("Number")).toHaveDisplayValue("");
    expect(screen.getByText("IMG_0042.jpg")).toBeOnTheScreen();
    expect(screen.queryByText(/Could not read/)).toBeNull();
  });

  test("a highlight lasts until its field is edited or all are accepted", async () => {
    await (
      await startSlowAnalysis()
    )();
    await screen.findByText(/^3 fields were filled/);

    await typeText("Number", "A0001234");
    expect(screen.getAllByHintText("Filled from the file")).toHaveLength(2);
    await press("Accept");
    expect(screen.queryAllByHintText("Filled from the file")).toEqual([]);
  });

  test("removing the wrong file removes the values that came from it", async () => {
    await (
      await startSlowAnalysis()
    )();
    await screen.findByText(/filled from the file/);
    await typeText("Number", "TYPED-1");

    await press("Remove IMG_0042.jpg");

    expect(screen.getByLabelText("Expiry date")).toHaveDisplayValue("");
    expect(screen.getByLabelText("Number")).toHaveDisplayValue("TYPED-1");
  });

  test("an unreadable file says so and stays attached", async () => {
    const platform = await openApp();
    await openPersonalDocumentForm();
    platform.filePicker.enqueue(TRUNCATED_PDF_FILE);

    await attachFrom("Files");

    expect(
      await screen.findByText(
        "Could not read the document; fill in manually",
        {},
        { timeout: 60_000 },
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText("cortado.pdf")).toBeOnTheScreen();
  });

  test("the firearm's empty fields are offered and saved, and its others kept", async () => {
    await attachCrafToFirearm({ model: "", calibre: "9 mm" });
    expect(screen.getByRole("checkbox", { name: "Model, G3" })).toBeChecked();

    await press("Save");

    expect(
      await screen.findByRole("heading", { name: "Taurus G3" }),
    ).toBeOnTheScreen();
    expect(screen.getByText("9 mm")).toBeOnTheScreen();
  });

  test("another firearm's serial gets a warning, and no offer", async () => {
    await attachCrafToFirearm({ model: "", serial: "ZZ999" });

    expect(
      screen.getByText(/shows serial ACB482913, but this firearm's is ZZ999/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  test("a CRAF from before 21 July 2023 asks to confirm its expiry, in the form and in its view", async () => {
    await attachCrafToFirearm({});
    expect(
      screen.getByText(/Confirm the expiry date with the Federal Police/),
    ).toBeOnTheScreen();

    await press("Save");
    await press(/No\. 904417321/);

    expect(
      await screen.findByText(
        /Confirm the expiry date with the Federal Police/,
      ),
    ).toBeOnTheScreen();
  });
});

describe("Fill from certificate", () => {
  async function fillFirearmFrom(layout: string) {
    const platform = await openApp();
    await press("Add firearm");
    await attachPhoto(platform, recognizeLayout(layout));
    await screen.findByText(/filled from the file/);
    return platform;
  }

  test("saves the firearm, its CRAF and the file in one step", async () => {
    const platform = await fillFirearmFrom(CRAF);
    expect(countRows(platform).firearms).toBe(0);

    await press("Save");

    expect(
      await screen.findByRole("button", {
        name: /Registration \(CRAF\).*904417321.*5 Mar 2032/,
      }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole("heading", { name: "TAURUS G3" }),
    ).toBeOnTheScreen();
    expect(countRows(platform)).toEqual({
      firearms: 1,
      documents: 1,
      attachments: 1,
    });
  });

  test("does not take another document's expiry as the CRAF's", async () => {
    await fillFirearmFrom(CARRY_PERMIT);

    expect(screen.getByText(/does not look like a CRAF/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Expiry date")).toHaveDisplayValue("");
  });
});
