import { EMPTY_FIREARM, type ExtractedFirearm } from "../extractedFields";

import { parseList } from "./grammar";

export type FirearmField = keyof ExtractedFirearm;
type DateField = "issueDate" | "expiryDate" | "validFrom";

/** "description" is a product's free text; "other" is a label whose value the app does not use. */
export type LabelField =
  FirearmField | DateField | "number" | "description" | "other";

export function isFirearmField(field: LabelField): field is FirearmField {
  return field in EMPTY_FIREARM;
}

export function describesFirearm(field: LabelField): boolean {
  return isFirearmField(field) || field === "description";
}

export function isDateField(field: LabelField): field is DateField {
  return (
    field === "issueDate" || field === "expiryDate" || field === "validFrom"
  );
}

interface LabelDefinition {
  field: LabelField;
  phrases: string[];
  /** Of several values for one field, the one with the lowest rank wins. Defaults to 0. */
  rank?: number;
  /** Too common in prose to count unless it has a colon or stands alone. */
  isAmbiguous?: boolean;
}

/** The ranks of the sources of an issue date. */
export const ISSUE_RANKS = {
  examination: 1,
  dateline: 2,
  signature: 3,
  bareDate: 4,
  validFrom: 5,
};

/** Labels that a sentence can also use in their ordinary sense. */
export const ORDINARY_WORDS = new Set(
  parseList("marca, modelo, mod, serie, fabricante, make, model, brand"),
);

function withFirearmNoun(list: string): string[] {
  return parseList(list).flatMap((phrase) => [
    phrase,
    `${phrase} da arma`,
    `${phrase} da arma de fogo`,
    `${phrase} do armamento`,
    `${phrase} do produto`,
    `${phrase} of firearm`,
    `firearm ${phrase}`,
  ]);
}

/** The languages are kept apart, or "Emissão / Date of issue" would match "emissao date". */
function withDateNoun(portuguese: string, english: string): string[] {
  return [
    ...parseList(portuguese).flatMap((phrase) => [
      phrase,
      `data de ${phrase}`,
      `dt ${phrase}`,
    ]),
    ...parseList(english).flatMap((phrase) => [
      phrase,
      `date of ${phrase}`,
      `${phrase} date`,
    ]),
  ];
}

/** Phrases are written without accents, in lower case, with "#" for any spelling of "number". */
export const LABELS: LabelDefinition[] = [
  { field: "number", phrases: ["#", "sob #", "sob o #"] },
  {
    field: "expiryDate",
    phrases: [
      ...withDateNoun(
        `
        validade, vencimento, expiracao, vigencia, termino da validade, fim da validade,
        final da validade, termino da vigencia, fim da vigencia, validade final, limite de validade`,
        "expiry, expiration",
      ),
      ...parseList(`
        prazo de validade, periodo de validade, prazo de vigencia, periodo de vigencia, valido, valida,
        valido ate, valida ate, validade ate, vigente, vigente ate, vence, vencendo, expira, expirando,
        vigorara, vale ate, valera, expires, expiring, expires on, valid, valid until, valid to, valid through, valid thru, validity,
        validity period, period of validity, exp date, vence em, expira em`),
    ],
  },
  {
    field: "expiryDate",
    isAmbiguous: true,
    rank: 1,
    phrases: [
      ...withDateNoun("termino, fim, final, retorno", "end"),
      ...parseList(
        "val, venc, exp, ate, until, to, prazo, periodo autorizado, periodo do transporte",
      ),
    ],
  },
  {
    field: "validFrom",
    phrases: [
      ...withDateNoun(
        "inicio da validade, inicio da vigencia, validade inicial",
        "effective",
      ),
      ...parseList(
        "valid from, valido a partir de, valida a partir de, valido desde, valida desde",
      ),
    ],
  },
  {
    field: "validFrom",
    isAmbiguous: true,
    phrases: withDateNoun("inicio, inicial", "start"),
  },
  {
    field: "issueDate",
    phrases: [
      ...withDateNoun(
        "emissao, expedicao, concessao",
        "issue, issuance, grant",
      ),
      ...parseList(`
        emitido, emitida, expedido, expedida, concedido, concedida, emitido em, emitida em, expedido em,
        expedida em, concedido em, concedida em, issued, issued on, granted on, date issued, local e data de emissao,
        local e data de expedicao, data e hora de emissao, data hora de emissao`),
    ],
  },
  {
    field: "issueDate",
    rank: ISSUE_RANKS.examination,
    phrases: parseList(`
      data da avaliacao, data do exame, data do teste, data da prova, data da vistoria, data da inspecao,
      data da pericia, data da realizacao, data da aplicacao, avaliado em, avaliada em, examinado em,
      examinada em, avaliacao realizada, exame realizado, teste realizado, vistoria realizada,
      avaliacao psicologica em, avaliacao psicologica realizada, data da avaliacao psicologica,
      date of examination, examination date, date of assessment, assessment date, date of inspection,
      inspection date`),
  },
  {
    field: "issueDate",
    rank: ISSUE_RANKS.signature,
    phrases: parseList(`
      assinado eletronicamente, assinada eletronicamente, assinado digitalmente, assinada digitalmente,
      assinado em, digitally signed, electronically signed, signed electronically`),
  },
  {
    field: "issueDate",
    rank: ISSUE_RANKS.bareDate,
    isAmbiguous: true,
    phrases: parseList("data, date, dated, local e data"),
  },
  {
    field: "firearmType",
    phrases: [...withFirearmNoun("especie, tipo, type"), "weapon type"],
  },
  {
    field: "firearmType",
    isAmbiguous: true,
    phrases: parseList(
      "arma, arma de fogo, armamento, produto, firearm, weapon, product",
    ),
  },
  { field: "make", phrases: withFirearmNoun("marca, make, brand") },
  {
    field: "make",
    rank: 1,
    phrases: withFirearmNoun("fabricante, manufacturer, fabr"),
  },
  { field: "model", phrases: [...withFirearmNoun("modelo, model"), "mod"] },
  {
    field: "calibre",
    phrases: [
      ...withFirearmNoun("calibre, caliber"),
      ...parseList("cal, calib, calibre nominal"),
    ],
  },
  {
    field: "serial",
    phrases: [
      ...withFirearmNoun("serie, # de serie, serial, serial #, numeracao"),
      ...parseList(
        "# da arma, # da arma de fogo, arma #, s #, # s, sn, numeracao de serie, # de fabricacao",
      ),
    ],
  },
  {
    field: "registrationNo",
    phrases: withFirearmNoun(`
      sigma, sinarm, cad sinarm, cadastro sinarm, cadastro no sinarm, cadastro sigma, cadastro no sigma,
      registro sigma, registro no sigma, registro sinarm, registro no sinarm, sigma sinarm, sinarm sigma,
      # de cadastro, cadastro #, registration #, reg #`),
  },
  {
    field: "description",
    isAmbiguous: true,
    phrases: parseList(`
      descricao, descricao do produto, descricao dos produtos, descricao do produto servico,
      descricao da arma, discriminacao, especificacao, description`),
  },
  {
    field: "other",
    phrases: [
      ...withDateNoun(
        "nascimento, impressao, filiacao, fabricacao, aquisicao, compra, consulta, saida",
        "birth",
      ),
      ...parseList(`
        local e data de nascimento, nome, nome completo, razao social, proprietario, cpf, cpf cnpj, cep, nascido, nascida,
        impresso, gerado, printed, orgao expedidor, orgao emissor, sfpc, sfpc de vinculacao, acabamento,
        funcionamento, capacidade, capacidade de tiros, quantidade, quantidade de canos, # de canos,
        # de tiros, # de raias, qtd, qtde, quant, tipo de alma, tipo de evento, tipo de funcionamento,
        tipo de acervo, tipo sanguineo, pais, pais de origem, pais de fabricacao, comprimento do cano,
        sentido da raia, categoria, abrangencia, finalidade, atividades autorizadas, amparo legal,
        valor total, valor unitario, lote, ncm, cfop, name, owner, holder, quantity, qty,
        barrel length, country, capacity`),
    ],
  },
  {
    field: "other",
    isAmbiguous: true,
    phrases: parseList(`
      item, ordem, hora, origem, destino, motivo, titular, portador, acervo, alma, cano, canos, cor, uso,
      grupo, situacao, sistema, resultado, unidade, un, unid, valor, codigo, uf, cidade, municipio, local,
      telefone, assinatura, observacao, observacoes, obs, restricoes, classificacao, placa, chassi,
      status, action, finish, notes, signature, purpose, conditions`),
  },
];
