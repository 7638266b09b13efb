import type { settings as source } from "../en/settings";
import type { Translation } from "../translation";

export const settings: Translation<typeof source> = {
  collection: "Seu acervo",
  backup: "Backup",
  backupHint: "Exportar ou restaurar um arquivo criptografado",
  renewalNoticesHint: "90 e 60 dias antes do vencimento do CR ou do CRAF",
  security: "Segurança",
  biometrics: "Rosto ou digital",
  biometricsUnavailable: "Cadastre nos ajustes do celular para usar aqui",
  autoLock: "Bloqueio automático",
  immediately: "Imediatamente",
  afterMinutes_one: "Após {{count}} minuto",
  afterMinutes_other: "Após {{count}} minutos",
  appearance: "Aparência",
  theme: "Tema",
  themes: {
    system: "Igual ao celular",
    light: "Claro",
    dark: "Escuro",
  },
  language: "Idioma",
  languages: {
    system: "Igual ao celular",
    en: "English",
    "pt-BR": "Português (Brasil)",
  },
  about:
    "O Coldre {{version}} organiza sua documentação. Ele não vende nem intermedeia nada e não atesta regularidade legal.",
  privacy:
    "Os arquivos são lidos neste celular. A biblioteca de reconhecimento de texto do Google envia métricas de uso ao Google, nunca suas imagens ou textos.",
};
