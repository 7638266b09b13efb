import { extractFromLayout } from "../../../../../test/fixtures/extraction/layouts";

const CRAF = "# CERTIFICADO DE REGISTRO DE ARMA DE FOGO";
const TRANSIT = "# GUIA DE TRÁFEGO DE ARMA DE FOGO";

test.each([
  [`${CRAF}\nN.º do Registro 900123456`, "900123456"],
  [`${CRAF}\nRegistro Nr. 900123456`, "900123456"],
  [`${CRAF}\nRegistro SINARM-CAC: 900123456\nNº SIGMA: 1234567`, "900123456"],
  [
    `${CRAF}\nCRAF No. 900123456\nCertificado de Registro (CR): 123456`,
    "900123456",
  ],
  [`${CRAF}\nNúmero do certificado: 900123456`, "900123456"],
  [`${CRAF}\nREGISTRO: ADT NR 157 DE 21/07/2025\nSIGMA: 1234567`, "1234567"],
  [`${CRAF} Nº 900123456`, "900123456"],
  [`${CRAF}\n                 Nº 900123456`, "900123456"],
  [`${TRANSIT}\nGT nº GT-2026/0042\nCRAF nº 900123456`, "GT-2026/0042"],
  [`${TRANSIT}\nProcesso nº 555/2026\nNúmero: 42/2026`, "42/2026"],
  [`${TRANSIT}\nGuia nº 42/2026\nEsta substitui a guia nº 17/2025.`, "42/2026"],
  [
    "# AUTORIZAÇÃO DE COMPRA DE ARMA DE FOGO N° 0042/2026 - SR/PF/SP",
    "0042/2026",
  ],
  [
    "# CERTIFICADO DE REGISTRO\nCPF          Nº CR\n111.222.333-44  000.111.222-33",
    "000.111.222-33",
  ],
  [
    "# CERTIFICADO DE REGISTRO\nCertifico que o atirador Rui Exemplo está registrado sob o nº 458873.",
    "458873",
  ],
  [
    "# DECLARAÇÃO DE FILIAÇÃO\nClube de Tiro Exemplo, CR nº 123456\nDeclaração nº 7/2026",
    "7/2026",
  ],
  ["# DANFE\nNº 000.025.861      SÉRIE 1\nArma de fogo", "000.025.861"],
  ["# DECLARAÇÃO DE FILIAÇÃO Nº 094/2026\nClube de Tiro Exemplo", "094/2026"],
  ["# LAUDO TÉCNICO DE ARMA Nº 1204", "1204"],
  ["# CERTIFICADO DE REGISTRO\nNº CR: 000.903.1 18-52", "000.903.118-52"],
  [
    "# Firearm Registration Certificate\nCertificate number NF/23828/T",
    "NF/23828/T",
  ],
  ["# CERTIFICADO DE REGISTRO\n742 E 969.501-63\nNº CR: 123456", "123456"],
  ["# Firearms Licence\nLicence number      FL-20931", "FL-20931"],
])("reads the number of %j", (layout, expected) => {
  expect(extractFromLayout(layout)?.number).toBe(expected);
});

test.each([
  `${TRANSIT}\nSEI nº 12345678\nProcesso: 08200.123456/2026-11`,
  `${TRANSIT}\nNº do protocolo: 12345678`,
  `${TRANSIT}\nGuia nº anexa 12345678`,
  `${CRAF}\nLotação        12345678        Ano        2021`,
  `${TRANSIT}\nNº do Registro: 900123456\nCR: 123456`,
  `${TRANSIT}\nEndereço: Rua das Flores, nº 1200`,
  `${TRANSIT}\nLogradouro      Nº\nRua das Flores  1200`,
  `${CRAF}\nNº CR: 123456\nNº da NF: 4242`,
  `${CRAF}\nNº do Registro: ???\nNº SIGMA: 1234567`,
  `${CRAF}\nNº Cad. SINARM: 2025/915592290-39`,
  "# DECLARAÇÃO DE FILIAÇÃO\nClube de Tiro Exemplo\nCertificado de Registro nº 123456\nSócio nº 77",
])("leaves the number of %j empty", (layout) => {
  expect(extractFromLayout(layout)?.number).toBeNull();
});
