import type { club as source } from "../en/club";
import type { Translation } from "../translation";

export const club: Translation<typeof source> = {
  signedOut: {
    title: "Conecte-se ao seu clube",
    message:
      "Crie uma conta com o e-mail cadastrado no clube para receber suas armas, notícias, competições e habitualidade.",
    action: "Criar conta ou entrar",
  },
  noClub: {
    title: "Nenhum clube vinculado",
    message:
      "Nenhum clube parceiro cadastrou {{email}}. Peça ao seu clube para incluir esse endereço, e o vínculo será automático.",
    action: "Verificar de novo",
  },
  failed: {
    title: "Não foi possível carregar seus clubes",
    message:
      "Confira a conexão e tente de novo. Seu acervo funciona sem internet.",
  },
  offline: "Sem conexão · atualizado {{time}}",
  openTab: "Ir para Clube",
  kinds: { club: "Clube", league: "Liga", federation: "Federação" },
  memberSince: "{{kind}} · filiação desde {{year}}",
  inactive: {
    badge: "Filiação inativa",
    message:
      "Só as notícias públicas aparecem até a secretaria reativá-la. O que foi importado continua no seu acervo.",
  },
  news: {
    section: "Notícias e avisos",
    kinds: { news: "Notícia", notice: "Aviso" },
    membersOnly: "Só para filiados",
    unread: "Não lido",
    empty: "Nada foi publicado ainda.",
    showAll: "Mostrar tudo ({{itemCount}})",
    showFewer: "Mostrar menos",
    published: "Publicação: {{time}}",
    goneTitle: "Publicação indisponível",
    goneMessage:
      "O clube removeu esta publicação, ou ela é só para filiados ativos.",
  },
  competitions: {
    section: "Competições",
    empty: "Não há competições marcadas.",
    inDays_one: "Amanhã",
    inDays_other: "Em {{count}} dias",
  },
  habituality: {
    title: "Habitualidade",
    entity: "Entidade",
    period: "Últimos 12 meses",
    progress_one: "{{sessionCount}} de {{count}} treino",
    progress_other: "{{sessionCount}} de {{count}} treinos",
    sessionCount_zero: "0 treinos",
    sessionCount_one: "{{count}} treino",
    sessionCount_other: "{{count}} treinos",
    missing_one: "Falta {{count}} treino para atingir a contagem",
    missing_other: "Faltam {{count}} treinos para atingir a contagem",
    reached: "Contagem atingida",
    fallsShort: "Fica abaixo em {{date}}",
    notRequired: "Não há contagem exigida aqui",
    shortfall:
      "Sem um novo treino, sua contagem fica abaixo da exigida em {{date}}.",
    alreadyShort:
      "Sua contagem está abaixo da exigida, e o treino mais antigo só conta até {{date}}.",
    chart: "Treinos por mês",
    sessions: "Treinos registrados",
    session: "Treino",
    countsUntil: "Conta até {{date}}",
    noSessions:
      "Nenhum treino nos últimos 12 meses. Eles aparecem aqui quando o clube os registra.",
    disclaimer:
      "Esta é a contagem do próprio clube. Ela não comprova o cumprimento das exigências legais; confirme-as com o clube.",
    unavailableTitle: "Sem contagem de treinos",
    unavailableMessage:
      "Os treinos aparecem para os clubes em que sua filiação está ativa.",
  },
  push: {
    offer: "Receba notificações do seu clube.",
    enable: "Ativar",
    title_one: "Novidade do seu clube",
    title_other: "{{count}} novidades de clubes",
    body: "Abra o Coldre para ver os detalhes.",
  },
};
