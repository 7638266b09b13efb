import { extractFromLayout } from "../../../../../test/fixtures/extraction/layouts";

const WIDTHS = Array.from({ length: 80 }, (_, index) => 40 + index);

function wrapText(text: string, width: number): string[] {
  return text.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)`, "g")) ?? [];
}

test.each([
  [
    "a letter",
    "AUTORIZAÇÃO PARA AQUISIÇÃO DE ARMA DE FOGO Nº 99202600263849",
    "Autorizo LEONOR EXEMPLAR, Certificado de Registro nº 000.390.447-11, válido até 09/05/2028, a adquirir 1 (uma) carabina, marca COMPANHIA BRASILEIRA DE CARTUCHOS, modelo 7022 Way Tactical, calibre 22 Long Rifle, junto à Armaria Suposta, CNPJ 95.342.470/0001-77, Nº Registro SIGMA 1275530.",
    {
      number: "99202600263849",
      expiryDate: null,
      make: "COMPANHIA BRASILEIRA DE CARTUCHOS",
      model: "7022 Way Tactical",
      calibre: "22 Long Rifle",
      registrationNo: null,
    },
  ],
  [
    "text in capitals",
    "CERTIFICADO DE REGISTRO FEDERAL DE ARMA DE FOGO",
    "FICA REGISTRADO, EM NOME DE RUI EXEMPLO, O REVOLVER MARCA FORJAS TAURUS, MODELO RT 85S, NUMERO DE SERIE KT482906, SIGMA 1234567. VALIDADE: 03/09/2026 A 02/03/2027.",
    {
      kind: "craf",
      expiryDate: "2027-03-02",
      make: "FORJAS TAURUS",
      model: "RT 85S",
      serial: "KT482906",
    },
  ],
  [
    "fields separated by semicolons",
    "LAUDO TÉCNICO DE VISTORIA DE ARMA DE FOGO EM OFICINA Nº 57/2026",
    "Espécie: Pistola; Marca: TAURUS (FORJAS TAURUS S.A.); Modelo: PT 58 HC Plus; Calibre: 380 Automatic (Permitido); Número de Série: NM713094; Data da vistoria: 5 de junho de 2026.",
    {
      number: "57/2026",
      issueDate: "2026-06-05",
      model: "PT 58 HC Plus",
      calibre: "380 Automatic",
      serial: "NM713094",
    },
  ],
])(
  "reads %s wherever its lines wrap",
  (_description, title, body, expected) => {
    for (const width of WIDTHS) {
      const titleLines = wrapText(title, width >> 1).map((line) => `# ${line}`);
      const layout = [
        ...titleLines,
        "",
        ...wrapText(body, width),
        "",
        "Nome   CPF   Assinatura",
      ].join("\n");
      expect({ width, ...extractFromLayout(layout) }).toMatchObject({
        width,
        ...expected,
      });
    }
  },
);
