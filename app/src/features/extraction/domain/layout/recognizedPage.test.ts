import { recognizeLayout } from "../../../../../test/fixtures/extraction/layouts";
import { extractFields } from "../extractFields";

import { toRecognizedPage } from "./recognizedPage";

const TITLE = "# PORTE FEDERAL DE ARMA";

const extractFromPhoto = (layout: string, degrees = 0) =>
  extractFields([toRecognizedPage(recognizeLayout(layout, degrees))]);

test.each([-12, -3, 0, 5, 20, 90, 180, 268])(
  "pairs distant values on a photo turned by %d°",
  (degrees) => {
    const layout = `${TITLE}
Data de emissão                                        02/03/2025
Data de validade                                       02/03/2030
Número de série                                        KNG291268`;
    expect(extractFromPhoto(layout, degrees)).toMatchObject({
      issueDate: "2025-03-02",
      expiryDate: "2030-03-02",
      serial: "KNG291268",
    });
  },
);

test.each([
  ["VAL1DADE: 02/03/2030", { expiryDate: "2030-03-02" }],
  ["VALIOADE\n02/03/2030", { expiryDate: "2030-03-02" }],
  ["VALI DADE: 02/03/2030", { expiryDate: "2030-03-02" }],
  ["DatadeValidade: 02/03/2030", { expiryDate: "2030-03-02" }],
  ["Validade: O2/O3/2O3O", { expiryDate: "2030-03-02" }],
  ["Validade: 1 1/03/20 30", { expiryDate: "2030-03-11" }],
  ["Validade: 1 1 de março de 20 30", { expiryDate: "2030-03-11" }],
  ["Validade: 1710312028", { expiryDate: "2028-03-17" }],
  ["ro\nCARABINA | FUZIL", { firearmType: "long" }],
  ["Expires\nMarch 8, 2031", { expiryDate: "2031-03-08" }],
  ["ata de Emissão\n02/03/2025", { issueDate: "2025-03-02" }],
  ["Nº SIGMA     |I 8821305", { registrationNo: "8821305" }],
  ["Emissão: 06/05/2026\nplo\n05/05/2029", { expiryDate: "2029-05-05" }],
  ["Emissão: 06/05/2026\nplo\n17/08/2029", { expiryDate: null }],
  ["Emissão: 06/05/2026\nValidade do CR\n05/05/2029", { expiryDate: null }],
  ["Validade: 1 8/1 1 /2030", { expiryDate: "2030-11-18" }],
  ["CERTIFICADO N®: A07988595", { number: "A07988595" }],
  ["Ernissão; 02/03/2025", { issueDate: "2025-03-02" }],
  ["CERTIFICADO N2 A07988595", { number: "A07988595" }],
  ["CERTIFICADONº: A07988595", { number: "A07988595" }],
  ["N? da Arma: KNG291268", { serial: "KNG291268" }],
  [
    "|  MARGA  |  CALIBRE  |\n|  ROSSI  |  -38 SPL  |",
    { make: "ROSSI", calibre: ".38 SPL" },
  ],
  ["Espécie: PIST0LA", { firearmType: "pistol" }],
])("tolerates the OCR errors in %j", (text, expected) => {
  expect(extractFromPhoto(`${TITLE}\n${text}`)).toMatchObject(expected);
});

test("tolerates an OCR error in the title", () => {
  expect(
    extractFromPhoto("# CERTIFICAD0 DE REGISTRO DE ARMA DE FOG0")?.kind,
  ).toBe("craf");
});

test("does not correct a real word into a label", () => {
  expect(
    extractFromPhoto(`${TITLE}\nValidada: 02/03/2030`)?.expiryDate,
  ).toBeNull();
});

test("skips text that has no frame", () => {
  const page = toRecognizedPage({
    blocks: [{ lines: [{ text: "a", elements: [{ text: "a" }] }] }],
  });
  expect(page.fragments).toEqual([]);
});
