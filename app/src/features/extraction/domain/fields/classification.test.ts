import { extractFromLayout } from "../../../../../test/fixtures/extraction/layouts";

const BODY =
  "\nNome: Rui Exemplo\nAtividade: tiro desportivo\nValidade: 19/03/2029";

test.each([
  ["# CERTIFICADO DE REGISTRO\n# DE ARMA DE FOGO", "craf"],
  ["# CERTIFICADO DE REGISTRO FEDERAL DE\n# ARMA DE FOGO", "craf"],
  ["# CERTIFICADO DE REGISTRO FEDERAL\n# DE ARMA DE FOGO", "craf"],
  ["# C E R T I F I C A D O D E R E G I S T R O", "cr"],
  ["# CERTIFICADO DE REGISTRO\n# FEDERAL DE ARMA DE FOGO", "craf"],
  ["# FIREARM\n# REGISTRATION CERTIFICATE", "craf"],
  ["# CERTIFICADO DE REGISTRO\n# E LICENCIAMENTO DE VEÍCULO", undefined],
  ["# CERTIFIC ADO DE R EGISTRO", "cr"],
  ["# CERTIFICA DO D E REGISTRO DE AR MA", "craf"],
  ["# G U I A  D E  T R Á F E G O", "transit"],
  [
    "Associação Miragem, CR 461824, CNPJ 29.722.433/0001-92\nComprovante de Habitualidade",
    "other",
  ],
  ["Tipo de documento: Guia de Tráfego", "transit"],
  ["# PORTE DE ARMA: A07988595", "carry"],
  ["Certificado de Registro - CR", "cr"],
  ["# Firearms Licence", "cr"],
  ["# AUTORIZAÇÃO PARA TRÁFEGO DE PRODUTOS CONTROLADOS", "transit"],
  ["# Firearm Transport Permit", "transit"],
  ["POLÍCIA FEDERAL - PORTE DE ARMA DE FOGO", "carry"],
  ["# AUTORIZAÇÃO DE COMPRA", "authorization"],
  ["# Laudo de Aptidão Psicológica para Porte de Arma de Fogo", "report"],
  ["COMPROVANTE DE CAPACIDADE TÉCNICA", "report"],
  ["Comprovante de Habitualidade", "other"],
  ["# Atestado de Filiação", "other"],
  ["# DOCUMENTO AUXILIAR DA NOTA FISCAL ELETRÔNICA", "other"],
  ["Serviço de Registro de Armas\n# GUIA DE TRÂNSITO", "transit"],
])("classifies %j as %s", (title, expected) => {
  expect(extractFromLayout(title + BODY)?.kind).toBe(expected);
});

test("ignores a document that the notes mention", () => {
  const fields = extractFromLayout(
    `GUIA DE TRÁFEGO${BODY}\nCERTIFICADO DE REGISTRO DE ARMA DE FOGO OBRIGATÓRIO`,
  );
  expect(fields?.kind).toBe("transit");
});

test("infers the kind from the number's label when the title is illegible", () => {
  expect(extractFromLayout(`# G~1A D# TR4\nGTE Nº: 123456${BODY}`)?.kind).toBe(
    "transit",
  );
});

test("recognizes a CR without a title by its authorized activities", () => {
  expect(extractFromLayout(`ATIVIDADES AUTORIZADAS${BODY}`)?.kind).toBe("cr");
});

test("ignores another document appended to the PDF", () => {
  const fields = extractFromLayout(
    `# GUIA DE TRÁFEGO${BODY}`,
    "# CERTIFICADO DE REGISTRO\nValidade: 01/01/2035",
  );
  expect(fields?.expiryDate).toBe("2029-03-19");
});

test.each([
  "# CERTIFICADO DE REGISTRO E LICENCIAMENTO DE VEÍCULO\nEspécie: Passageiro\nMarca: FIAT",
  "# NOTA FISCAL\nProduto: Pistola de pintura\nMarca: Pintex\nNº de série: AB12345",
  "# LAUDO TÉCNICO\nElevador      Validade: 19/03/2029",
  "# AUTORIZAÇÃO DE VIAGEM\nVálida até 19/03/2029",
  "# Certificado de Regularidade\nCR válido até: 19/03/2029",
  "# Convite\nProva de tiro do clube\nData: 19/03/2029",
  "",
])("rejects the unrelated document %j", (layout) => {
  expect(extractFromLayout(layout)).toBeNull();
});
