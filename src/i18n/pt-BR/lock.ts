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
  repair: {
    title: 'Ainda não abre?',
    message:
      'O Alecrim pode descobrir o que está danificado e pergunta antes de apagar qualquer coisa.',
    action: 'Verificar e reparar',
    credentials: {
      title: 'Entrar de novo?',
      message:
        'Não foi possível ler seu acesso salvo. Seus registros e as alterações não enviadas continuam neste celular.',
      confirm: 'Entrar de novo',
    },
    replica: {
      title: 'Baixar seus registros de novo?',
      message:
        'A cópia deste celular está danificada. As alterações não enviadas, os rascunhos e as gravações são mantidos.',
      confirm: 'Baixar de novo',
    },
    queue: {
      title: 'Descartar as alterações não enviadas?',
      message:
        'Elas estão danificadas. Você perde o que salvou ou gravou desde a última sincronização. O restante é mantido.',
      confirm: 'Descartar e abrir',
    },
    store: {
      title: 'Apagar a cópia deste celular?',
      message:
        'Não foi possível lê-la. Seus registros serão baixados de novo. Você perde os rascunhos e o que salvou ou gravou desde a última sincronização.',
      confirm: 'Apagar e baixar',
    },
  },
  supersededAccount: {
    title: 'Apagar os dados da conta anterior?',
    message:
      'Este celular ainda guarda dados de uma conta com este e-mail que não existe mais no servidor. Eles só abrem se essa conta for restaurada de um backup.',
    erase: 'Apagar',
    keep: 'Manter',
    done: 'Dados anteriores apagados',
  },
};
