import type { backup as source } from "../en/backup";
import type { Translation } from "../translation";

export const backup: Translation<typeof source> = {
  title: "Backup",
  onThisPhone: "Neste celular",
  collection: "Seu acervo",
  percent: "{{percent}}%",
  keepOpen: "Mantenha o Coldre aberto até terminar.",
  lastBackup: "Último backup: {{time}}",
  noBackup: "Nenhum backup ainda",
  contents: {
    firearms_zero: "Armas",
    firearms_one: "Arma",
    firearms_other: "Armas",
    documents_zero: "Documentos",
    documents_one: "Documento",
    documents_other: "Documentos",
    attachments_zero: "Anexos",
    attachments_one: "Anexo",
    attachments_other: "Anexos",
  },
  password: {
    label: "Senha do backup",
    confirmLabel: "Repita a senha",
    hint: "No mínimo 8 caracteres.",
    tooShort: "Use no mínimo 8 caracteres.",
    mismatch: "As duas senhas são diferentes.",
    required: "Digite a senha deste backup.",
    show: "Mostrar {{field}}",
    hide: "Ocultar {{field}}",
  },
  export: {
    title: "Exportar backup",
    description:
      "Todo o seu acervo, com os anexos, em um único arquivo criptografado.",
    warning:
      "Esta senha não pode ser recuperada. Sem ela ninguém abre o arquivo, nem você.",
    empty:
      "Ainda não há o que exportar. Adicione uma arma ou um documento primeiro.",
    submit: "Exportar",
    preparing: "Preparando o backup…",
    encrypting: "Criptografando o acervo…",
    readyTitle: "Seu backup está pronto",
    readyDescription:
      "Guarde-o fora deste celular, por exemplo na nuvem ou em um computador.",
    omitted_one: "{{count}} anexo ficou de fora.",
    omitted_other: "{{count}} anexos ficaram de fora.",
    share: "Compartilhar",
    saveToDirectory: "Salvar em uma pasta",
    checkShared: "Confira se o arquivo chegou ao destino.",
    confirmShared: "O arquivo está salvo",
    discard: "Descartar",
    saved: "Backup salvo",
    errors: {
      diskFull:
        "Não há espaço neste celular para criar o backup. Libere espaço e tente de novo.",
      failed: "Não foi possível criar o backup. Tente de novo.",
      deliveryFailed:
        "Não foi possível salvar o arquivo ali. Tente outro local com espaço livre.",
    },
  },
  omissions: {
    title_one: "Deixar {{count}} anexo de fora?",
    title_other: "Deixar {{count}} anexos de fora?",
    message: "Todo o resto entra no backup.",
    downloadMessage:
      "Todo o resto entra no backup. Para incluir um arquivo que não está neste celular, conecte-se à internet, entre na conta e exporte de novo.",
    notDownloaded: "Não está neste celular",
    damaged: "Danificado; anexe de novo",
    confirm: "Exportar o resto",
  },
  restore: {
    title: "Restaurar backup",
    description:
      "Recupere seu acervo a partir de um arquivo .coldre. Você vê o conteúdo antes de qualquer alteração.",
    chooseTitle: "Tem um arquivo de backup?",
    open: "Restaurar de um arquivo",
    choose: "Escolher o arquivo",
    passwordDescription:
      "Digite a senha escolhida quando este backup foi exportado.",
    chooseAnother: "Escolher outro arquivo",
    submit: "Abrir backup",
    preparing: "Verificando a senha…",
    decrypting: "Verificando o backup…",
    reviewTitle: "Neste backup",
    verified: "Pronto para restaurar",
    lastChange: "Última alteração: {{date}}",
    current: "Neste celular agora",
    replaceWarning: "A restauração substitui tudo o que está neste celular.",
    start: "Restaurar",
    confirmReplace: {
      title: "Substituir os dados deste celular?",
      message:
        "As armas, os documentos e os anexos deste celular serão substituídos pelos do backup. Não é possível desfazer. Seu PIN e seu plano não mudam.",
      confirm: "Substituir",
    },
    confirmEmpty: {
      title: "Restaurar este backup?",
      message:
        "As armas, os documentos e os anexos serão copiados para este celular. Seu PIN e seu plano não mudam.",
      confirm: "Restaurar agora",
    },
    accountNote:
      "A restauração não exclui nada da sua conta: o que está sincronizado nela volta na próxima sincronização.",
    done: "Backup restaurado",
    errors: {
      damaged: "Senha incorreta ou arquivo danificado",
      newerFormat:
        "Este backup foi criado por uma versão mais nova do Coldre. Atualize o app para restaurá-lo.",
      diskFull:
        "Não há espaço neste celular para restaurar este backup. Nada foi alterado. Libere espaço e tente de novo.",
      pickFailed:
        "Não foi possível abrir o arquivo. Confira se ele foi baixado e se há espaço livre no celular, e escolha-o de novo.",
      failed:
        "Não foi possível restaurar o backup. Nada foi alterado. Tente de novo.",
    },
  },
  suggestion: {
    message: "Alterações feitas há mais de 30 dias só existem neste celular.",
    action: "Fazer backup",
  },
};
