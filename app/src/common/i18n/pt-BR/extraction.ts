import type { extraction as source } from "../en/extraction";
import type { Translation } from "../translation";

export const extraction: Translation<typeof source> = {
  analyzing: "Lendo o documento…",
  analyzingHint: "Neste celular. Você pode continuar digitando.",
  cancel: "Parar a leitura",
  filled_one:
    "{{count}} campo foi preenchido pelo arquivo. Confira antes de salvar.",
  filled_other:
    "{{count}} campos foram preenchidos pelo arquivo. Confira antes de salvar.",
  accept: "Aceitar",
  firearmOffer: "Salvar também nesta arma",
  serialMismatch:
    "O arquivo traz a série {{fileSerial}}, mas a desta arma é {{firearmSerial}}. Confira se é o arquivo certo.",
  notCertificate:
    "Este arquivo não parece ser um CRAF, por isso o número e as datas dele não foram usados. Remova-o ou preencha você mesmo.",
};
