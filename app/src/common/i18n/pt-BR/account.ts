import type { account as source } from "../en/account";
import type { Translation } from "../translation";

export const account: Translation<typeof source> = {
  title: "Conta e sincronização",
  signIn: "Entrar",
  signInHint:
    "Opcional. Sincronize seus celulares e conecte-se aos seus clubes.",
  signInAgain: "Entrar de novo",
  expired:
    "Sua sessão terminou e a sincronização parou. Seus registros continuam neste celular.",
  yourAccount: "Sua conta",
  signedIn: "Você entrou na conta",
  email: {
    title: "Seu acervo em todos os celulares",
    message: "Informe seu e-mail para receber um código.",
    label: "E-mail",
    submit: "Enviar código",
    sending: "Enviando…",
    footnote:
      "Primeira vez? O código cria a sua conta. Se você é filiado a um clube parceiro, use o e-mail cadastrado nele. A sincronização requer o Premium.",
  },
  code: {
    title: "Confira seu e-mail",
    message: "Digite o código de 6 dígitos que enviamos para",
    label: "Código de 6 dígitos",
    checking: "Conferindo o código",
    resend: "Enviar novo código",
    resendIn: "Você pode pedir outro código em {{seconds}}\u00a0s",
    resent: "Novo código enviado",
    changeEmail: "Usar outro e-mail",
  },
  errors: {
    invalidEmail: "Informe um e-mail válido, como nome@exemplo.com.",
    invalidCode: "Código errado ou vencido. Confira ou peça um novo.",
    tooManyTries: "Tentativas demais. Aguarde 15 minutos e tente de novo.",
    unreachable:
      "Não foi possível acessar o servidor. Confira sua conexão e tente de novo.",
    unknown: "Algo deu errado. Tente de novo em instantes.",
  },
  switch: {
    title: "Este celular tem registros de outra conta",
    message:
      "Eles são de {{previousEmail}}. Escolha o que fazer com eles antes de entrar como {{email}}.",
    add: "Adicionar a esta conta",
    addHint:
      "O que veio de clubes e os arquivos não baixados não vão junto e saem deste celular.",
    replace: "Substituir",
    replaceHint: "Apaga os registros deste celular e carrega os desta conta.",
    unsynced_one:
      "{{count}} item só existe neste celular. Ao substituir, ele é apagado para sempre.",
    unsynced_other:
      "{{count}} itens só existem neste celular. Ao substituir, eles são apagados para sempre.",
    allSynced: "Tudo o que há neste celular está salvo na conta anterior.",
    exportFirst: "Exportar um backup antes",
    confirm: { add: "Adicionar e entrar", replace: "Substituir e entrar" },
  },
  signOut: {
    action: "Sair",
    title: "Sair da conta?",
    message:
      "Seus registros ficam neste celular. A sincronização e as notícias dos clubes param até você entrar de novo.",
    pending_one: "{{count}} alteração ainda não foi sincronizada.",
    pending_other: "{{count}} alterações ainda não foram sincronizadas.",
    done: "Você saiu da conta",
  },
  delete: {
    action: "Excluir conta",
    title: "Excluir sua conta?",
    message:
      "A conta {{email}}, com seus registros e arquivos, será apagada do servidor, sem volta. O que está neste celular permanece. A assinatura precisa ser cancelada na loja de aplicativos.",
    missingFiles_one:
      "{{count}} arquivo não está neste celular e será apagado com a conta.",
    missingFiles_other:
      "{{count}} arquivos não estão neste celular e serão apagados com a conta.",
    confirm: "Excluir de vez",
    done: "Conta excluída",
  },
};
