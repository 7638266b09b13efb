import type { reminders as source } from "../en/reminders";
import type { Translation } from "../translation";

export const reminders: Translation<typeof source> = {
  channelName: "Lembretes e avisos",
  schedule: "Agenda de lembretes",
  dailyReminders: "Lembretes diários às 09:00",
  renewalNotices: "Avisos de renovação",
  dailyCount_one: "{{count}} lembrete diário às 09:00",
  dailyCount_other: "{{count}} lembretes diários às 09:00",
  renewalCount_one: "E {{count}} aviso antecipado de renovação",
  renewalCount_other: "E {{count}} avisos antecipados de renovação",
  permissionDenied:
    "As notificações estão desativadas, e você não recebe lembretes de vencimento.",
  openSettings: "Ativar",
  schedulingFailed: "O celular não aceitou seus lembretes.",
  notification: {
    title_one: "Um documento vence {{deadline}}",
    title_other:
      "{{count}} documentos pedem atenção; o primeiro vence {{deadline}}",
    today: "hoje",
    inDays_one: "amanhã",
    inDays_other: "em {{count}} dias",
    body: "Abra o Coldre para ver os detalhes.",
    renewalBody: "Peça a renovação com pelo menos 30 dias de antecedência.",
    openApp: "Abra o Coldre para manter seus lembretes",
    openAppBody: "O celular guarda só um número limitado por vez.",
  },
};
