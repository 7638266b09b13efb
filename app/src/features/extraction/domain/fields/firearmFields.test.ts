import { extractFromLayout } from "../../../../../test/fixtures/extraction/layouts";
import { EMPTY_FIREARM } from "../extractedFields";

const TITLE = "# GUIA DE TRÁFEGO DE ARMA DE FOGO";
const PISTOL = {
  firearmType: "pistol",
  make: "FORJAS TAURUS",
  model: "PT 58 HC",
  calibre: ".380 ACP",
  serial: "KTR551919",
};

const extractBody = (body: string) => extractFromLayout(`${TITLE}\n${body}`);

test.each([
  [
    "labels beside values",
    `
Espécie     Pistola         Marca         FORJAS TAURUS
Modelo      PT 58 HC        Calibre       .380 ACP (Permitido)
Cor         Preta           Nº da Arma    KTR551919`,
  ],
  [
    "labels above values, next to unknown labels",
    `
TIPO DE ARMA    MARCA            EMPUNHADURA
PISTOLA         FORJAS TAURUS    POLÍMERO
MODELO          PESO             CAL.          SÉRIE
PT 58 HC        800 g            .380 ACP      KTR551919`,
  ],
  [
    "captions under values",
    `
Pistola       FORJAS TAURUS     PT 58 HC
Espécie       Marca             Modelo

.380 ACP      KTR551919
Calibre       Nº de série`,
  ],
  [
    "one line without colons",
    "Espécie PISTOLA Marca FORJAS TAURUS Modelo PT 58 HC Nº da Arma KTR551919 Calibre .380 ACP",
  ],
  [
    "one line with unknown labels",
    "Tipo: Pistola | Fabricante: FORJAS TAURUS | Modelo: PT 58 HC Coronha: Fixa; Cal.: .380 ACP - Série: KTR551919",
  ],
  [
    "compound labels",
    "Arma: Pistola semiautomática\nMarca/Modelo: FORJAS TAURUS / PT 58 HC\nCalibre: .380 ACP\nS/N: KTR551919",
  ],
  [
    "checkboxes",
    "Tipo:  ( ) Revólver  (X) Pistola\nMarca: FORJAS TAURUS\nModelo: PT 58 HC\nCalibre: .380 ACP\nSérie: KTR551919",
  ],
  [
    "wrapped prose",
    `
Autorizo o interessado a transportar uma pistola, marca FORJAS
TAURUS, modelo PT 58 HC, de calibre .380 ACP e número de
série KTR551919, com 50 munições marca CBC, calibre .380 Auto.`,
  ],
  [
    "a description without labels",
    "Descrição do produto                         Qtd\nPISTOLA FORJAS TAURUS PT 58 HC .380 ACP SÉRIE KTR551919   1",
  ],
  [
    "an invoice's item",
    `
CÓDIGO   DESCRIÇÃO DO PRODUTO                            QTD
7731     PISTOLA FORJAS TAURUS PT 58 HC CAL. .380 ACP    1
         SERIE: KTR551919`,
  ],
  [
    "a table with ammunition first",
    `
Item  Produto   Marca          Modelo    Calibre   Nº Série   Qtd
1     Munição   CBC            Gold      9mm       -          50
2     Pistola   FORJAS TAURUS  PT 58 HC  .380 ACP  KTR551919  1`,
  ],
  [
    "a table with wrapped cells",
    `
Espécie   Marca     Modelo   Calibre    Número de
                                        Série
Pistola   FORJAS    PT 58    .380 ACP   KTR551919
          TAURUS    HC`,
  ],
  [
    "ammunition under its own heading",
    `
1. ARMA
Espécie: Pistola     Marca: FORJAS TAURUS     Modelo: PT 58 HC
Calibre: .380 ACP    Série: KTR551919
2. MUNIÇÃO
Marca: CBC           Calibre: 380 Auto`,
  ],
])("reads a firearm from %s", (_layoutName, body) => {
  expect(extractBody(body)).toMatchObject(PISTOL);
});

test.each([
  [
    "Marca: COMPANHIA BRASILEIRA DE CARTUCHOS   Calibre: 12",
    { make: "COMPANHIA BRASILEIRA DE CARTUCHOS", calibre: "12" },
  ],
  ["Marca: Taurus Armas S.A.", { make: "Taurus Armas S.A." }],
  [
    "Marca: TAURUS (FORJAS\nTAURUS S.A.)",
    { make: "TAURUS (FORJAS TAURUS S.A.)" },
  ],
  [
    "Uma carabina da marca Smith & Wesson no calibre 7,62x51mm.",
    { firearmType: "long", make: "Smith & Wesson", calibre: "7,62x51mm" },
  ],
  [
    "Calibre: .30-06 Springfield",
    { calibre: ".30-06 Springfield", make: null },
  ],
  ["Calibre: 22 Long Rifle", { calibre: "22 Long Rifle", firearmType: null }],
  ["Caliber: 12 gauge", { calibre: "12 gauge" }],
  ["Nº de série: ABC 123456", { serial: "ABC 123456" }],
  ["Modelo: Não informado\nMarca: ---", { model: null, make: null }],
  ["Modelo:      Nº da Arma: KTR551919", { model: null }],
  ["Modelo: MD1 N", { model: "MD1 N" }],
  ["Veículo: marca Fiat, modelo Uno", { make: null, model: null }],
  [
    "Uma carabina, modelo 7022.\nFornecedor: Armaria Modelo Suposto",
    { model: "7022" },
  ],
  ["Endereço: Avenida Marca Grande, 220", { make: null }],
  ["Modelo Suposto Ltda.", { model: null }],
  [
    "Arma: Pistola   Calibre: 9mm\nNão autoriza o porte de fuzil de calibre 12.",
    { firearmType: "pistol", calibre: "9mm" },
  ],
  [
    "Modelo: G19   Série: ABCD123\nFormulário modelo 4, impresso em papel da série 2026A",
    { model: "G19", serial: "ABCD123" },
  ],
  [
    "Qtd   Descrição\n1     Pistola calibre 9mm, marca Taurus, modelo GX4\n2     Carregador Taurus modelo GX4 13 tiros",
    { model: "GX4" },
  ],
  [
    "Espécie: Volume   Marca: Frágil\nDescrição: REVOLVER TAURUS RT 85S",
    { make: "TAURUS" },
  ],
  ["Nº de série: ABC1234 e ABC1235", { serial: null }],
  [
    "Espécie    Marca        Nº Cad.   Unidade\n                        SINARM\nCARABINA   COMPANHIA    2380614   UN\n/ FUZIL    BRASILEIRA DE\n           CARTUCHOS",
    {
      firearmType: "long",
      make: "COMPANHIA BRASILEIRA DE CARTUCHOS",
      registrationNo: "2380614",
    },
  ],
  [
    "\n\nEVB472051   2380614\nNº Série    Nº SIGMA\n\n7022        2021\nModelo      Ano",
    { serial: "EVB472051", model: "7022", registrationNo: "2380614" },
  ],
  [
    "Marca    Série      Valor\nArmsan   64H25317   10,00\n\nICMS     TOTAL\n1,00     8.450,00",
    { serial: "64H25317" },
  ],
  [
    "Calibre   Serial No.   Ammunition\n.38 SPL   5815659      200 rounds",
    { calibre: ".38 SPL", serial: "5815659" },
  ],
  ["Marca    Browning\nModelo   X-Bolt Hunter", { model: "X-Bolt Hunter" }],
  ["Espécie: Garrucha", { firearmType: null }],
  [
    "Cadastro SINARM nº 2025/915592290-39",
    { registrationNo: "2025/915592290-39" },
  ],
  ["FORNECEDOR\nNº Registro SIGMA: 70434", { registrationNo: null }],
  ["Loja: Comercial Exemplo      SIGMA: 70434", { registrationNo: null }],
  ["CNPJ: 10.948.329/0001-44      SIGMA: 70434", { registrationNo: null }],
  ["Nº SIGMA do fornecedor: 70434", { registrationNo: null }],
  ["NÚMERO      SÉRIE\n25861       001", { serial: null }],
])("reads %j", (body, expected) => {
  expect(extractBody(body)).toMatchObject(expected);
});

test.each([
  [
    "table rows",
    "Espécie   Marca   Série\nPistola   GLOCK   ABC1234\nPistola   GLOCK   ABC1235",
  ],
  [
    "table rows without serials",
    "Produto   Marca   Calibre   Qtd\nPistola   GLOCK   9mm       1\nPistola   IMBEL   9mm       1",
  ],
  [
    "table columns",
    "Espécie   Pistola   Pistola\nMarca     GLOCK     GLOCK\nSérie     ABC1234   ABC1235",
  ],
  [
    "rows under unknown headers",
    "Evento   SIGMA     Disparos\nTreino   2130945   60\nTreino   2130945   60\nTreino   1877412   50",
  ],
  ["blocks", "Tipo: Pistola   Marca: GLOCK\nTipo: Revólver   Marca: ROSSI"],
  [
    "a list",
    "a) pistola Glock G25, calibre .380;\nb) revólver Rossi 971, calibre .357.",
  ],
])("leaves the firearm empty when %s list several", (_layoutName, body) => {
  expect(extractBody(body)).toMatchObject(EMPTY_FIREARM);
});

test("leaves the firearm empty when a second page lists another", () => {
  const fields = extractFromLayout(
    `${TITLE}\nMarca: GLOCK\nSérie: ABC1234`,
    "Marca: GLOCK\nSérie: ABC1235",
  );
  expect(fields).toMatchObject(EMPTY_FIREARM);
});

test("does not take the firearm of a proficiency test for the holder's", () => {
  const fields = extractFromLayout(
    "# ATESTADO DE CAPACIDADE TÉCNICA\nTipo de arma: Pistola\nSérie: ABC1234",
  );
  expect(fields).toMatchObject({ ...EMPTY_FIREARM, kind: "report" });
});

test("reads a CRAF whose text layer has no labels", () => {
  const fields = extractFromLayout(`
RUI EXEMPLO          19/03/2029
111.222.333-44       Cmdo 2ª RM
ADT NR 171 DE 06/03/2026
PISTOLA              FORJAS TAURUS
9x19mm (Restrito)    20/03/2026
V78368818            1639401`);
  expect(fields).toEqual({
    kind: "craf",
    number: "1639401",
    issueDate: "2026-03-20",
    expiryDate: "2029-03-19",
    firearmType: "pistol",
    make: "FORJAS TAURUS",
    model: null,
    calibre: "9x19mm",
    serial: "V78368818",
    registrationNo: "1639401",
  });
});

test("tells an all-digit serial from the SIGMA number by their order on an unlabelled CRAF", () => {
  const fields = extractFromLayout(
    "ESPINGARDA   AMANTINO\n20   9671613   2701408",
  );
  expect(fields).toMatchObject({
    calibre: "20",
    serial: "9671613",
    registrationNo: "2701408",
  });
});

test("leaves the firearm empty when its table continues on a page without a header", () => {
  const fields = extractFromLayout(
    `${TITLE}\nEspécie   Série\nPistola   ABC12345`,
    "Pistola   ABC12346",
  );
  expect(fields).toMatchObject(EMPTY_FIREARM);
});
