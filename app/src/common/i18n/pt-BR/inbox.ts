import type { inbox as source } from "../en/inbox";
import type { Translation } from "../translation";

export const inbox: Translation<typeof source> = {
  title: "Notificações",
  titleWithUnread_one: "Notificações, {{count}} não lida",
  titleWithUnread_other: "Notificações, {{count}} não lidas",
  unread: "Não lida",
  markAllRead: "Marcar todas como lidas",
  clubNotice: "Do seu clube",
  practiceRecorded: "Habitualidade registrada",
  empty: {
    title: "Tudo em dia",
    message: "Lembretes de vencimento e avisos dos seus clubes aparecem aqui.",
  },
};
