import type { DocumentKind } from "@/features/documents/domain/document";

import { parseList } from "./grammar";

/** A type of document that the rules can read. */
export type DocumentType =
  | Exclude<DocumentKind, "other">
  | "holderAssessment"
  | "invoice"
  | "declaration";

/** What a number or a date on the page can belong to. */
export type Subject =
  | Exclude<DocumentType, "holderAssessment">
  | "self"
  | "certificate"
  | "registration"
  | "licence"
  | "permit"
  | "identity"
  | "accreditation"
  | "thirdParty"
  | "ordinance"
  | "address"
  | "reference";

export interface DocumentProfile {
  kind: DocumentKind | null;
  /** The nouns by which the document refers to itself, the most specific first. */
  ownSubjects: Subject[];
  /** False where any firearm on the page is not the holder's. */
  describesFirearm: boolean;
  /** Whether the document expires. The due date of an invoice is not an expiry. */
  expiry: "always" | "sometimes" | "never";
}

export const DOCUMENT_PROFILES: Record<DocumentType, DocumentProfile> = {
  craf: {
    kind: "craf",
    ownSubjects: ["craf", "registration", "certificate", "self"],
    describesFirearm: true,
    expiry: "always",
  },
  cr: {
    kind: "cr",
    ownSubjects: ["cr", "licence", "registration", "certificate", "self"],
    describesFirearm: false,
    expiry: "always",
  },
  transit: {
    kind: "transit",
    ownSubjects: ["transit", "permit", "authorization", "self"],
    describesFirearm: true,
    expiry: "always",
  },
  carry: {
    kind: "carry",
    ownSubjects: [
      "carry",
      "permit",
      "certificate",
      "authorization",
      "licence",
      "self",
    ],
    describesFirearm: true,
    expiry: "always",
  },
  authorization: {
    kind: "authorization",
    ownSubjects: ["authorization", "permit", "self"],
    describesFirearm: true,
    expiry: "always",
  },
  report: {
    kind: "report",
    ownSubjects: ["report", "certificate", "self"],
    describesFirearm: true,
    expiry: "sometimes",
  },
  holderAssessment: {
    kind: "report",
    ownSubjects: ["report", "certificate", "self"],
    describesFirearm: false,
    expiry: "sometimes",
  },
  invoice: {
    kind: "other",
    ownSubjects: ["invoice", "self"],
    describesFirearm: true,
    expiry: "never",
  },
  declaration: {
    kind: "other",
    ownSubjects: ["declaration", "certificate", "self"],
    describesFirearm: true,
    expiry: "sometimes",
  },
};

export const UNKNOWN_PROFILE: DocumentProfile = {
  kind: null,
  ownSubjects: ["certificate", "registration", "self"],
  describesFirearm: true,
  expiry: "sometimes",
};

export const SUBJECT_NOUNS: Record<Subject, string[]> = {
  craf: parseList(`
    craf, certificado de registro de arma de fogo, certificado de registro de arma,
    certificado de registro federal de arma de fogo, certificado de registro federal de arma,
    registro federal de arma de fogo, registro federal de arma, registro da arma de fogo,
    registro sinarm cac, firearm registration certificate`),
  cr: parseList(`
    cr, c r, certificado de registro, certificado de registro de pessoa fisica, registro cac,
    firearms licence, firearms license, firearm licence, firearm license`),
  transit: parseList(`
    guia, gt, gte, guia de trafego, guia de trafego especial, guia de transito, guia de transporte,
    porte de transito, transport permit, transit permit`),
  carry: parseList(`
    porte, paf, porte de arma, porte de arma de fogo, porte federal, porte federal de arma,
    porte federal de arma de fogo, carry permit`),
  authorization: parseList(`
    autorizacao, autorizacao de compra, autorizacao de aquisicao, authorization, authorisation`),
  report: parseList(`
    laudo, laudo tecnico, laudo psicologico, atestado, parecer, relatorio, report`),
  invoice: parseList(
    "nota, nota fiscal, nota fiscal eletronica, nf, nfe, nf e, danfe, invoice",
  ),
  declaration: parseList(
    "declaracao, recibo, carteira, carteirinha, declaration",
  ),
  self: parseList("documento, comprovante, document"),
  certificate: parseList("certificado, cert, certificate"),
  registration: parseList("registro, reg"),
  licence: parseList("licenca, licence, license"),
  permit: parseList("permit, permissao"),
  identity: parseList(`
    rg, identidade, cnh, passaporte, passport, doc identificacao, documento de identificacao,
    documento de identidade, carteira de identidade, cedula de identidade, doc identidade`),
  accreditation: parseList(`
    credenciamento, credencial, credenciado, credenciada, portaria de credenciamento,
    alvara, anuidade, certificado de regularidade, ctf, apolice, seguro, accreditation, insurance`),
  thirdParty: parseList(`
    instrutor, instrutora, avaliador, avaliadora, psicologo, psicologa, armeiro, fornecedor, vendedor,
    loja, clube, entidade, empresa, transportadora, supplier, dealer, seller, instructor, club,
    crp, crea, cnpj`),
  ordinance: ["portaria"],
  address: parseList("endereco, logradouro, address"),
  reference: parseList(`
    processo, processo sei, protocolo, sei, lei, decreto, instrucao normativa, resolucao,
    requerimento, pedido, oficio, boletim, adt, gru, ordem de servico, matricula, application`),
};

export interface Title {
  /** Null for a document that the app has no use for. */
  type: DocumentType | null;
  phrases: string[];
  /** Also used outside this field, so the page must mention firearms. */
  isGeneric?: boolean;
}

export const TITLES: Title[] = [
  {
    type: "craf",
    phrases: [
      ...SUBJECT_NOUNS.craf,
      ...parseList(`
        registro de arma, firearm registration, firearms registration, certificate of firearm registration,
        certificate of registration of firearm`),
    ],
  },
  {
    type: "cr",
    isGeneric: true,
    phrases: [
      ...SUBJECT_NOUNS.cr,
      ...parseList(
        "certificate of registration, licence certificate, license certificate",
      ),
    ],
  },
  {
    type: "transit",
    isGeneric: true,
    phrases: [
      ...SUBJECT_NOUNS.transit.filter((noun) => noun !== "guia"),
      ...parseList(`
        autorizacao para trafego, autorizacao de transito, autorizacao de transporte, permit to transport,
        firearm transport, firearms transport, transport authorization, transport authorisation`),
    ],
  },
  {
    type: "carry",
    isGeneric: true,
    phrases: [
      ...SUBJECT_NOUNS.carry.filter((noun) => noun !== "porte"),
      ...parseList(`
        autorizacao de porte, autorizacao para o porte, certificado de porte, documento de porte,
        licenca de porte, concealed carry, permit to carry, carry licence, carry license,
        licence to carry, license to carry`),
    ],
  },
  {
    type: "authorization",
    isGeneric: true,
    phrases: [
      ...SUBJECT_NOUNS.authorization,
      ...parseList(
        "purchase permit, acquisition permit, permit to acquire, permit to purchase",
      ),
    ],
  },
  {
    type: "holderAssessment",
    isGeneric: true,
    phrases: parseList(`
      capacidade tecnica, aptidao psicologica, avaliacao psicologica, laudo psicologico,
      atestado psicologico, aptidao tecnica, teste de tiro, psychological report,
      psychological assessment, psychological evaluation, proficiency`),
  },
  {
    type: "report",
    isGeneric: true,
    phrases: [...SUBJECT_NOUNS.report, "vistoria"],
  },
  {
    type: "invoice",
    isGeneric: true,
    phrases: SUBJECT_NOUNS.invoice.filter(
      (noun) => noun.length > 2 && noun !== "nota",
    ),
  },
  {
    type: "declaration",
    isGeneric: true,
    phrases: parseList(`
      declaracao, declaration, habitualidade, declaracao de habitualidade, comprovante de habitualidade,
      filiacao, atestado de habitualidade, atestado de filiacao,
      relatorio de habitualidade, carteira de socio, carteira de associado, carteirinha, recibo, membership`),
  },
  {
    type: null,
    phrases: parseList(`
      certificado de registro e licenciamento, certificado de registro de veiculo,
      certificado de registro de marca, certificado de regularidade, garantia, warranty,
      guia de transito animal, guia de recolhimento, carteira nacional de habilitacao, boleto, fatura,
      requerimento, solicitacao, manual, catalogo, orcamento, regulamento, checklist, vehicle registration`),
  },
];

/** Shows that a page with a generic title is about firearms. */
export const FIELD_TERMS = parseList(`
  arma, armas, armamento, armeiro, tiro, atirador, atiradora, cacador, colecionador, colecionamento,
  calibre, municao, municoes, sigma, sinarm, sfpc, craf, cac, cr, gte, pce, habitualidade, exercito,
  produtos controlados, revolver, espingarda, carabina, fuzil, firearm, firearms, caliber, handgun,
  pistol, shotgun, rifle, shooting, weapon, ammunition, concealed carry`);

/** Before a date's label, these show that it is about a previous issue of the document. */
export const EARLIER_ISSUE_WORDS = new Set(
  parseList(`
    revalidacao, renovacao, revalida, renova, substitui, substituicao, anterior, anteriormente, original,
    originalmente, inicialmente, primeira, primeiro, previous, previously, originally, first, replaces`),
);

/** Printed only on a CR, so it identifies one whose title is illegible. */
export const CR_TERM = "atividades autorizadas";

/** Shows that a page is in English, where the order of day and month varies. */
export const ENGLISH_TERMS = parseList(
  "issue, issued, expiry, expires, expiration, valid",
);
