import type { documents as source } from "../en/documents";
import type { Translation } from "../translation";

export const documents: Translation<typeof source> = {
  add: "Adicionar documento",
  new: "Novo documento",
  edit: "Editar documento",
  delete: "Excluir documento",
  deleteTitle: "Excluir este documento?",
  deleteMessage:
    "Os arquivos anexados também serão excluídos. Não é possível desfazer.",
  deleted: "Documento excluído",
  personalTitle: "Documentos pessoais",
  personal: "Documento pessoal",
  none: "Nenhum documento",
  count_one: "{{count}} documento",
  count_other: "{{count}} documentos",
  kinds: {
    craf: "Registro (CRAF)",
    transit: "Guia de tráfego",
    report: "Laudo",
    cr: "Certificado de Registro (CR)",
    carry: "Porte de arma",
    authorization: "Autorização",
    other: "Outro",
  },
  shortKinds: {
    craf: "CRAF",
    transit: "Guia de tráfego",
    report: "Laudo",
    cr: "CR",
    carry: "Porte",
    authorization: "Autorização",
    other: "Documento",
  },
  fields: {
    kind: "Tipo",
    number: "Número",
    issueDate: "Data de emissão",
    expiryDate: "Data de validade",
    notes: "Observações",
  },
  numbered: "Nº {{number}}",
  noExpiry: "Sem vencimento",
  validUntil: "Em dia até {{date}}",
  statuses: {
    valid: "Em dia",
    expiring: "A vencer",
    expired: "Vencido",
  },
  statusCounts: {
    valid_one: "Em dia",
    valid_other: "Em dia",
    expiring_one: "A vencer",
    expiring_other: "A vencer",
    expired_one: "Vencido",
    expired_other: "Vencidos",
    expired_zero: "Vencidos",
  },
  remaining: {
    months: "Faltam {{total}} meses",
    years: "Faltam {{total}} anos",
    today: "Vence hoje",
    future_one: "Falta {{count}} dia",
    future_other: "Faltam {{count, number}} dias",
    past_one: "Venceu ontem",
    past_other: "Venceu há {{count, number}} dias",
  },
  expiry: {
    today: "{{kind}} vence hoje",
    future_one: "{{kind}} vence amanhã",
    future_other: "{{kind}} vence em {{count}} dias",
    past_one: "{{kind}} venceu ontem",
    past_other: "{{kind}} venceu há {{count, number}} dias",
  },
  confirmOldCertificate:
    "Um CRAF emitido antes de 21 de julho de 2023 pode vencer antes da data impressa. Confirme a validade com a Polícia Federal.",
  renew: "Renovar",
  renewTitle: "Renovar documento",
  renewHint:
    "Anexe o novo documento. O antigo será arquivado quando você salvar.",
  archive: "Arquivar",
  unarchive: "Desarquivar",
  archived: "Arquivado",
  archivedCount: "Arquivados ({{total}})",
  archivedHint:
    "Arquivado. Os anexos são mantidos, mas ele não entra na situação nem nos lembretes.",
  alsoAppliesTo: "Vale também para",
  alsoRenew: "Renovar também para",
  noOtherFirearms: "Somente esta arma",
  emptyPersonal: {
    title: "Nenhum documento pessoal",
    message: "Guarde aqui seu CR, porte, autorizações e laudos.",
  },
  byStatus: {
    title: "Documentos por situação",
    valid: {
      filter: "Em dia",
      emptyTitle: "Nenhum documento em dia",
      emptyMessage:
        "Adicione um documento a partir de uma arma ou na aba Documentos.",
    },
    expiring: {
      filter: "A vencer",
      emptyTitle: "Nada perto de vencer",
      emptyMessage: "Um documento aparece aqui 30 dias antes do vencimento.",
    },
    expired: {
      filter: "Vencidos",
      emptyTitle: "Nada vencido",
      emptyMessage:
        "Um documento vencido fica aqui até ser renovado ou arquivado.",
    },
  },
  presentation: {
    open: "Apresentar documentos",
    close: "Fechar e bloquear",
    previous: "Página anterior",
    next: "Próxima página",
    position: "Página {{position}} de {{total}}",
    noFile: "Este documento não tem arquivo anexado.",
    problemsTitle: "Antes de apresentar",
    problemsMessage_one: "Um documento está ausente ou vencido no Coldre.",
    problemsMessage_other:
      "{{count}} documentos estão ausentes ou vencidos no Coldre.",
    continue: "Mostrar documentos",
    problems: {
      cr: {
        missing: "Falta o CR.",
        expired: "O CR está vencido.",
      },
      craf: {
        missing: "Falta o CRAF desta arma.",
        expired: "O CRAF desta arma está vencido.",
      },
      transit: {
        missing: "Esta arma não tem guia de tráfego vigente.",
        expired: "A guia de tráfego desta arma está vencida.",
      },
    },
  },
};
