import { extractFromLayout } from "../../../../../test/fixtures/extraction/layouts";

const CRAF = "# CERTIFICADO DE REGISTRO DE ARMA DE FOGO";
const TRANSIT = "# GUIA DE TRÁFEGO DE ARMA DE FOGO";
const REPORT = "# ATESTADO DE CAPACIDADE TÉCNICA PARA ARMA DE FOGO";

describe("expiry date", () => {
  test.each([
    "Validade: 19/03/2029",
    "VALIDADE DO CRAF 19.03.29",
    "Prazo de validade - 19-03-2029",
    "DATA DE VENCIMENTO......: 19 MAR 2029",
    "Término da validade: 19/mar/2029",
    "Validade / Expiry date: 2029-03-19",
    "Validade (dd/mm/aaaa): 19/03/2029",
    "Validade deste documento: até 19/03/2029",
    "Este certificado é válido em todo o território nacional até o dia 19 de março de 2029.",
    "Válido por 3 (três) anos, com vencimento em 19/03/2029.",
    "Validade: 3 anos (19/03/2029)",
    "Válido por três anos a contar de 20/03/2026, até 19/03/2029.",
    "Válido até dezenove de março de dois mil e vinte e nove.",
    "Expires on March 19th, 2029",
    "Validade:      20/03/2026      a      19/03/2029",
    "Início: 20/03/2026      Término: 19/03/2029",
    "Vigência: de 20/03/2026 às 08:00 até 19/03/2029 às 18:00",
    "Período de validade\nDe 20/03/2026\nAté 19/03/2029",
    "Valid from: 2026-03-20     To: 2029-03-19",
    "Válido de 20 de fevereiro a 19 de março de 2029",
    "6. VALIDADE\n19/03/2029",
    "Validade do CRAF: 19/03/2029\nNível 1      válido até 01/02/2027",
    "Emissão / Validade\n20/03/2026 / 19/03/2029",
    "4b. Expires      2029-03-19",
    "Tipo      Série\nPistola   ABC1234\n\n19/03/2029\nVálido até",
    "CPF              VENCIMENTO\n111           19 de março de 2029",
    "Data de\nValidade\n19/03/2029",
  ])("is read from %j", (text) => {
    expect(extractFromLayout(`${CRAF}\n${text}`)?.expiryDate).toBe(
      "2029-03-19",
    );
  });

  test.each([
    "Validade: INDETERMINADA",
    "Validade: 90 dias",
    "Validade: 90 dias a contar de 19/03/2029",
    "Válido a partir de 19/03/2029",
    "Validade: 31/02/2029",
    "Validade: 03/2029",
    "Válido por 1 ano. O material ficará arquivado até 19/03/2029.",
    "VÁLIDO POR UM ANO. ARQUIVADO ATÉ 19/03/2029.",
    "Nascimento\n19/03/1989\nValidade",
    "Validade: 19/03/20Z9",
    "Validade: 19/03/2026 a 1?/0#/2029",
    "Validade do CR: 19/03/2029",
    "Validade do exame médico: 19/03/2029",
    "CR válido até 19/03/2029",
    "O titular possui o CR nº 123456, emitido em 01/01/2026 e válido até 19/03/2029.",
    "Válido nos termos da Lei nº 10.826, de 22/12/2003.",
    "Assinatura validada em 19/03/2029",
    "Validade: 19/03/2029\nVencimento: 20/04/2030",
    "Validade: INDETERMINADA\nCR: 123456      Validade: 19/03/2029",
    "Expiry date: 03/04/2029",
  ])("stays empty for %j", (text) => {
    expect(extractFromLayout(`${CRAF}\n${text}`)?.expiryDate).toBeNull();
  });

  test("prefers the document's own label to one beside the licence number", () => {
    const fields = extractFromLayout(`${TRANSIT}
CR: 123456      Validade: 01/01/2030
Validade: 19/03/2026`);
    expect(fields?.expiryDate).toBe("2026-03-19");
  });

  test.each([
    "AVALIADOR\nNome: Ana Exemplo\nValidade: 19/03/2029",
    "Instrutor: Ana Exemplo      Validade: 19/03/2029",
    "Ana Exemplo\nInstrutora de Armamento e Tiro\nValidade: 19/03/2029",
    "Credenciamento nº 47/2024\nValidade: 19/03/2029",
    "Portaria: 47/2024      Validade: 19/03/2029",
    "Ana Exemplo, instrutora credenciada pela Portaria nº 47/2024, válida até 19/03/2029.",
  ])("is not the examiner's accreditation in %j", (text) => {
    expect(extractFromLayout(`${REPORT}\n${text}`)?.expiryDate).toBeNull();
  });

  test("is the end of a permit's only period", () => {
    const fields = extractFromLayout(
      `${TRANSIT}\nAutorizo o transporte de 01/03/2026 a 19/03/2026.`,
    );
    expect(fields?.expiryDate).toBe("2026-03-19");
  });

  test("is not the end of a declaration's reporting period", () => {
    const fields = extractFromLayout(
      "# DECLARAÇÃO DE HABITUALIDADE\nDe: 01/03/2025      Até: 01/03/2026",
    );
    expect(fields?.expiryDate).toBeNull();
  });

  test("is not an invoice's due date", () => {
    const fields = extractFromLayout(
      "# DANFE\nPISTOLA TAURUS G3\nVencimento: 15/08/2026",
    );
    expect(fields).toMatchObject({ kind: "other", expiryDate: null });
  });

  test("is not that of an authorization that a permit cites", () => {
    const fields = extractFromLayout(
      `${TRANSIT}\nválida até 20/04/26\n\nAutorização ambiental 4847761, válida até 15/01/2026.`,
    );
    expect(fields?.expiryDate).toBe("2026-04-20");
  });

  test("follows the order that an English document's other dates show", () => {
    const fields = extractFromLayout(
      "# Firearms License\nIssued: 03/25/2026\nExpires: 03/04/2029",
    );
    expect(fields?.expiryDate).toBe("2029-03-04");
  });
});

describe("issue date", () => {
  test.each([
    "Data da Expedição: 01/03/2026",
    "EMISSAO 01/03/26",
    "Emissão / Date of issue\n01 Mar 2026",
    "CRAF nº 900123456, de 1º de março de 2026",
    "Emissão: 1º/03/2026",
    "Data da NF: 05/02/2026\n1 de março de 2026",
    "Emitido pela Polícia Federal em 1º de março de 2026.",
    "Expedido em Brasília/DF, 1 de março de 2026.",
    "Documento assinado eletronicamente por Ana Exemplo, Delegada, em 01/03/2026, às 10:15.",
    "São José dos Campos - SP, 01 de Março de 2026",
    "Brasília (DF), em 01/03/2026.",
    "Brasília, aos 1 dias do mês de março do ano de 2026.",
    "Local e data: Vila Exemplo/SP, 01/03/2026",
    "Local e data\nVila Exemplo/SP, 01/03/2026",
    "Vila Exemplo/SP, 01/03/2026      Assinatura",
    "Data do exame: 01/03/2026\nVila Exemplo/SP, 05/03/2026",
    "Validade: 05/03/2026 a 05/04/2026\nVila Exemplo/SP, 01/03/2026",
    "Valid from 1 March 2026 to 5 April 2026",
    "Início da validade: 01/03/2026",
    "Revalidação do registro concedido em 24/08/2022.\nVila Exemplo/SP, 01/03/2026",
    "Primeira emissão: 24/08/2022\nEmissão: 01/03/2026",
    "Finalidade      Aquisição e registro de arma de fogo\nData do exame   01/03/2026",
    "RG: 1234567      Data de expedição: 05/05/2005\nEmissão: 01/03/2026",
    "Data de expedição: 01/03/2026\nNota fiscal nº 123, emitida em 05/02/2026",
  ])("is read from %j", (text) => {
    expect(extractFromLayout(`${CRAF}\n${text}`)?.issueDate).toBe("2026-03-01");
  });

  test.each([
    "Data de nascimento: 01/03/1980",
    "Local e data de nascimento\nVila Exemplo/SP, 01/03/1980",
    "Impresso em 01/03/2026 10:15",
    "Evento   Data\nTreino   01/03/2026\nTreino   08/03/2026",
    "Data de ingresso\n1 de março de 2026",
    "Data da NF: 01/03/2026",
    "Data de emissão do CR: 01/03/2026",
    "RG nº 1234567, expedido em 01/03/2006",
    "RG: 1234567      Órgão expedidor: SSP/SP      Data de expedição: 01/03/2006\nValidade: 01/03/2029",
    "Expedido conforme o Decreto nº 11.615, de 21 de julho de 2023.",
    "Período de apuração: de 01/03/2025 até 01/03/2026",
  ])("stays empty for %j", (text) => {
    expect(extractFromLayout(`${CRAF}\n${text}`)?.issueDate).toBeNull();
  });
});

test("an expiry before the issue date empties both", () => {
  const fields = extractFromLayout(
    `${CRAF}\nEmissão: 01/03/2026\nValidade: 01/03/2020`,
  );
  expect(fields).toMatchObject({ issueDate: null, expiryDate: null });
});
