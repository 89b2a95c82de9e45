import type * as en from '../en/lock';

export const lock: typeof en.lock = {
  title: 'App bloqueado',
  message: 'Use o rosto, a digital ou o código do celular para continuar de onde parou.',
  passwordMessage: 'Digite a senha da sua conta para continuar de onde parou.',
  noScreenLockMessage: 'Este celular não tem bloqueio de tela. Digite a senha da sua conta.',
  prompt: 'Desbloquear o Alecrim',
  promptFailed: 'O celular não confirmou que é você. Tente de novo ou use sua senha.',
  unlock: 'Desbloquear',
  usePasscode: 'Usar código',
  usePassword: 'Usar a senha da conta',
  useScreenLock: 'Usar o bloqueio do celular',
  wrongPassword_one: 'Senha incorreta. Resta {{count}} tentativa antes de sair da conta.',
  wrongPassword_other: 'Senha incorreta. Restam {{count}} tentativas antes de sair da conta.',
  signOutMessage:
    'Você precisará de conexão para entrar de novo. O que foi salvo aguarda neste celular; um formulário aberto se perde.',
};
