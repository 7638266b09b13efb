import type { attachments as source } from "../en/attachments";
import type { Translation } from "../translation";

export const attachments: Translation<typeof source> = {
  attach: "Anexar PDF ou foto",
  attachHint: "O Coldre lê o arquivo e preenche os campos vazios.",
  attachAnother: "Anexar outro arquivo",
  sourceTitle: "Anexar de",
  files: "Arquivos",
  filesHint: "PDF ou imagem, até 20 MB",
  gallery: "Galeria",
  galleryHint: "Uma foto; os dados de localização são removidos",
  onPhone: "{{size}} · neste celular",
  notOnPhone: "{{size}} · ainda não está neste celular",
  remove: "Remover {{name}}",
  share: "Compartilhar",
  failures: {
    tooLarge: "Este arquivo tem mais de 20 MB. Escolha uma cópia menor.",
    unsupported:
      "Este arquivo não é PDF nem foto. Escolha um PDF, JPEG ou PNG.",
    unreadable:
      "Não foi possível abrir este arquivo. Ele pode estar danificado ou incompleto.",
    diskFull:
      "O armazenamento do celular está cheio. Libere espaço e anexe o arquivo de novo.",
    notRead: "Não foi possível ler o documento; preencha manualmente",
  },
  draft: {
    message: "O Coldre foi fechado antes de você salvar um formulário.",
    resume: "Continuar",
  },
  viewer: {
    damaged: {
      title: "Este arquivo está danificado",
      message:
        "Não é possível exibi-lo. Edite o documento e anexe o original de novo.",
    },
    diskFull: {
      title: "O armazenamento está cheio",
      message:
        "Abrir um arquivo exige espaço livre. Libere um pouco e tente de novo.",
    },
    notDownloaded: {
      title: "Ainda não está neste celular",
      message: "O arquivo é baixado quando você está online e sincronizando.",
    },
    password: {
      title: "Este PDF tem senha",
      message:
        "Digite a senha informada por quem o emitiu. O Coldre não a guarda.",
      label: "Senha do PDF",
      wrong: "Senha incorreta. Tente de novo.",
      open: "Abrir",
    },
  },
};
