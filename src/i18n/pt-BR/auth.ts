import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  createAccount: 'Criar conta',
  signIn: 'Entrar',
  hasAccount: 'Já tenho uma conta',
  welcomeBack: 'Que bom ver você',
  yourAccount: 'Sua conta',
  name: 'Nome',
  email: 'E-mail',
  password: 'Senha',
  passwordHint: 'Pelo menos {{count}} caracteres',
  passwordTooShort: 'Use pelo menos {{count}} caracteres',
  passwordTooLong: 'Longa demais. Use até 72 letras; acentos contam em dobro',
  emailTaken: 'Este e-mail já tem uma conta. Entre com ele.',
  wrongCredentials: 'E-mail ou senha incorretos',
  forgotPassword: 'Esqueceu a senha?',
  welcome: {
    title: 'Seu consultório inteiro, onde você estiver',
    message: 'Planos, avaliações, agenda e pagamentos, com ou sem sinal.',
    expired: 'Sua sessão terminou. Entre de novo e as alterações pendentes serão enviadas.',
    deleted: 'A conta foi excluída, e seus dados foram apagados deste celular.',
  },
  reset: {
    title: 'Redefinir senha',
    message: 'Enviaremos por e-mail um link para você escolher outra.',
    send: 'Enviar link',
    sentTitle: 'Confira seu e-mail',
    sentMessage: 'Se {{email}} tiver uma conta, o link está a caminho. Ele vale por uma hora.',
    backToSignIn: 'Voltar para entrar',
  },
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Seus dados saem deste celular e voltam quando você entrar. Rascunhos não salvos se perdem.',
    unsent_one:
      '{{count}} alteração ainda não chegou ao servidor. Se você sair agora, ela se perde.',
    unsent_other:
      '{{count}} alterações ainda não chegaram ao servidor. Se você sair agora, elas se perdem.',
  },
};
