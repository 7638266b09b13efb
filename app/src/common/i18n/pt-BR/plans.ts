import type { plans as source } from "../en/plans";
import type { Translation } from "../translation";

export const plans: Translation<typeof source> = {
  title: "Planos",
  introduction:
    "O plano gratuito comporta uma arma. O Premium comporta o acervo inteiro.",
  names: {
    free: "Gratuito",
    premium: "Premium",
    partner: "Premium Parceiro",
  },
  current: "Plano atual",
  pricePer: {
    month: "{{price}} por mês",
    year: "{{price}} por ano",
  },
  benefits: {
    oneFirearm: "Uma arma com todos os documentos e anexos",
    reminders: "Lembretes para ela e para os documentos pessoais",
    backupFile: "Arquivo de backup protegido por senha",
    unlimited: "Armas, documentos e anexos ilimitados",
    allReminders: "Lembretes para todo o acervo",
    sync: "Sincronização entre celulares, com backup automático",
    everything: "Tudo o que há no Premium",
    memberPrice: "Para filiados ativos de clubes parceiros",
  },
  subscribe: "Assinar o {{name}}",
  restore: "Restaurar compras",
  manage: "Gerenciar assinatura",
  purchased: "Obrigado por assinar",
  restored: "Assinatura restaurada",
  nothingToRestore: "Esta conta da loja não tem assinatura ativa.",
  storeRefused: "A loja não concluiu o pedido. Seu plano não mudou.",
  pricesFailed: "Não foi possível carregar os preços da loja.",
  pending:
    "Seu pagamento está pendente. O plano começa assim que a loja confirmar.",
  partnerUnconfirmed:
    "O Premium Parceiro começa quando a compra for verificada. Isso exige conexão com a internet.",
  formerMember:
    "O Premium Parceiro exige entrar na conta com uma filiação ativa. A loja continua cobrando até você cancelar a assinatura por lá.",
  termsOfUse: "Termos de uso",
  privacyPolicy: "Política de privacidade",
  terms:
    "A assinatura é renovada automaticamente até ser cancelada na loja. Se ela terminar, nada é excluído.",
  locked: "Bloqueada",
  seePlans: "Ver planos",
  readOnly:
    "O plano gratuito cobre uma arma. Esta fica somente para leitura e sem lembretes.",
  noRemindersFor: "No plano gratuito não há lembretes para {{names}}.",
  noRemindersForMany_one:
    "No plano gratuito não há lembretes para {{names}} e mais {{count}}.",
  noRemindersForMany_other:
    "No plano gratuito não há lembretes para {{names}} e mais {{count}}.",
};
