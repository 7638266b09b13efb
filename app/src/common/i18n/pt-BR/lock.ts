import type { lock as source } from "../en/lock";
import type { Translation } from "../translation";

export const lock: Translation<typeof source> = {
  createPin: "Crie um PIN de 6 dígitos",
  confirmPin: "Confirme o PIN",
  enterPin: "Digite seu PIN",
  enterCurrentPin: "Digite o PIN atual",
  mismatch: "Os PINs não conferem. Comece de novo.",
  wrongPin: "PIN incorreto. Tente de novo.",
  lockout: "Muitas tentativas. Tente de novo em {{duration}}.",
  enrolmentChanged: "A biometria deste celular mudou. Digite seu PIN.",
  digitsEntered_one: "{{count}} de 6 dígitos",
  digitsEntered_other: "{{count}} de 6 dígitos",
  deleteDigit: "Apagar dígito",
  forgotPin: "Esqueceu o PIN?",
  changePin: "Alterar PIN",
  pinChanged: "PIN alterado",
  unlockPrompt: "Desbloquear o Coldre",
  enrollPrompt: "Confirme para desbloquear o Coldre com biometria",
  unlockWith: {
    face: "Desbloquear com o rosto",
    fingerprint: "Desbloquear com a digital",
  },
  erase: {
    explanation:
      "Ninguém consegue recuperar seu PIN nem abrir seus dados sem ele. Você pode apagar os dados do Coldre deste celular, criar um novo PIN e depois restaurar um backup ou entrar na sua conta.",
    warning:
      "Armas, documentos e arquivos que não estejam em um backup nem sincronizados serão perdidos para sempre.",
    word: "APAGAR",
    label: "Digite {{word}} para confirmar",
    confirm: "Apagar os dados deste celular",
  },
  recovery: {
    title: "Não foi possível abrir seus dados",
    erase: "Apagar e recomeçar",
    causes: {
      secureStoreUnreadable:
        "O armazenamento seguro do celular não respondeu. Nada foi apagado. Desbloqueie ou reinicie o celular e tente de novo.",
      keyMissing:
        "A chave que protege seus dados não está neste celular, o que pode acontecer ao trocar de aparelho. Nada foi apagado. Recomece para restaurar um backup ou entrar na conta.",
      pinMissing:
        "Seu PIN não está mais guardado neste celular, por isso os dados continuam fechados. Nada foi apagado. Recomece para restaurar um backup ou entrar na conta.",
      databaseUnreadable:
        "Não foi possível ler ou atualizar seus registros. Nada foi apagado. Libere espaço, atualize o Coldre e tente de novo.",
    },
  },
};
