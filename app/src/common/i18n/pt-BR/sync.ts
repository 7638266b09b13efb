import type { sync as source } from "../en/sync";
import type { Translation } from "../translation";

export const sync: Translation<typeof source> = {
  syncNow: "Sincronizar agora",
  status: {
    syncing: "Sincronizando…",
    synced: "Tudo sincronizado",
    pending: "Aguardando sincronização",
    planRequired: "A sincronização requer o Premium",
    failed: "Não sincronizado",
  },
  lastSync: "Última sincronização: {{instant}}",
  neverSynced: "Nunca sincronizado",
  pendingChanges_one: "{{count}} alteração pendente",
  pendingChanges_other: "{{count}} alterações pendentes",
  pendingFiles_one: "{{count}} arquivo a transferir",
  pendingFiles_other: "{{count}} arquivos a transferir",
  failures: {
    unreachable:
      "Não foi possível acessar o servidor. Suas alterações estão salvas neste celular e serão enviadas quando a conexão voltar.",
    server:
      "O servidor está com problemas. Suas alterações estão salvas neste celular e o Coldre vai tentar de novo.",
    device:
      "Não foi possível salvar neste celular. Confira o espaço livre e tente de novo.",
    rejected:
      "O servidor não aceitou algumas alterações. Elas estão salvas neste celular; abra o que você editou por último e salve de novo.",
    purchaseInUse:
      "Sua assinatura está vinculada a outra conta do Coldre. Entre com essa conta para sincronizar.",
    purchaseInvalid:
      "A loja não confirmou sua assinatura. Abra Planos e restaure suas compras.",
  },
  transfer: {
    uploading: "Enviando…",
    downloading: "Baixando…",
    uploadWaiting: "Aguardando envio",
    downloadWaiting: "Aguardando download",
    uploadFailed: "Falha no envio",
    downloadFailed: "Falha no download",
    tooLarge: "Grande demais para sincronizar",
    quotaExceeded: "Não enviado: seu espaço na nuvem acabou",
    diskFull: "Não sincronizado: o celular está sem espaço",
    awaitingOtherPhone: "Aguardando o envio pelo seu outro celular",
    needsSignIn: "Entre na conta para baixar",
    needsPlan: "O download requer o Premium",
  },
};
