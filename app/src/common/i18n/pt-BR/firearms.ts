import type { firearms as source } from "../en/firearms";
import type { Translation } from "../translation";

export const firearms: Translation<typeof source> = {
  add: "Adicionar arma",
  new: "Nova arma",
  edit: "Editar arma",
  delete: "Excluir arma",
  deleteTitle: "Excluir {{name}}?",
  deleteMessage:
    "Os documentos e os arquivos anexados também serão excluídos. Não é possível desfazer.",
  deleted: "Arma excluída",
  types: {
    pistol: "Pistola",
    revolver: "Revólver",
    long: "Arma longa",
  },
  filters: {
    all: "Todas",
    pistol: "Pistola",
    revolver: "Revólver",
    long: "Longa",
  },
  fields: {
    type: "Espécie",
    make: "Marca",
    model: "Modelo",
    calibre: "Calibre",
    serial: "Nº de série",
    registrationNo: "Nº de registro",
  },
  registration: "Registro",
  registrationHint: "O número SIGMA ou SINARM",
  duplicateSerial:
    "{{name}} já tem este número de série. Ainda é possível salvar.",
  fillFromCertificate: "Preencher pelo CRAF",
  fillFromCertificateHint:
    "Escolha o CRAF em PDF ou foto. Ele fica salvo com a arma.",
  noDocumentsHint:
    "Nenhum documento ainda. Adicione o CRAF e as guias de tráfego para receber avisos antes do vencimento.",
  nextToExpire: "Próximo vencimento",
  nothingToExpire: "Nenhum vencimento à frente",
  dayUnit_one: "dia",
  dayUnit_other: "dias",
  fromClub: "Do seu clube",
  yourClub: "seu clube",
  importedFrom: "Importado de {{name}}",
  removedByClub: "Não consta mais no clube",
  empty: {
    title: "Nenhuma arma no acervo",
    message:
      "Adicione uma a partir do CRAF e os dados são preenchidos para você.",
    restore: "Restaurar um backup",
    signIn: "Entrar na sua conta",
  },
  emptyFilter: {
    title: "Nenhuma desta espécie",
    message: "Escolha Todas para ver o acervo inteiro.",
  },
  search: {
    title: "Buscar",
    label: "Arma ou documento",
    clear: "Limpar busca",
    prompt: {
      title: "Busque no seu acervo",
      message:
        "Por marca, modelo, calibre, série, número do documento ou observações.",
    },
    noResults: {
      title: "Nada encontrado",
      message: "Tente menos palavras ou parte de um número.",
    },
  },
};
