import type * as en from '../en/companion';

export const companion: typeof en.companion = {
  tabs: { today: 'Hoje', sharing: 'Compartilhar', account: 'Conta' },
  notDownloaded: 'Seu plano não carregou',
  unlinked: {
    title: 'Sem vínculo com nutricionista',
    message: 'Peça um novo código de convite para voltar a ver seu plano.',
  },
  today: {
    activeEnergy: 'Gasto ativo de hoje',
    ofTarget: 'de {{target}} kcal',
    soFar: 'até agora',
    setUpSharing: 'Conectar o relógio',
    checkSharing: 'Verificar o relógio',
  },
  plan: {
    title: 'Seu plano',
    since: 'desde {{date}}',
    starts: 'começa em {{date}}',
    emptyTitle: 'Ainda sem plano',
    emptyMessage: 'Suas refeições aparecem aqui assim que {{name}} salvar seu plano.',
  },
  appointments: {
    title: 'Próximas consultas',
    with: 'Com {{name}}',
    emptyTitle: 'Nenhuma consulta marcada',
    emptyMessage: 'Fale com {{name}} para marcar.',
    footnote: 'Os horários seguem o fuso deste celular. Para remarcar, fale com {{name}}.',
  },
  sharing: {
    stores: { HealthKit: 'app Saúde', HealthConnect: 'app Conexão Saúde' },
    titles: {
      notStarted: 'Compartilhe sua atividade',
      on: 'Envio ativado',
      off: 'Envio desativado',
      noWatchData: 'Sem dados do relógio',
      unavailable: 'Sem app de saúde',
      failed: 'Falha ao ler sua atividade',
    },
    guidance: {
      notStarted:
        'Deixe {{name}} ver o gasto ativo que seu relógio registra todo dia no {{store}}.',
      noWatchData:
        'Não há dados de relógio nos últimos 14 dias. Use o seu e confira se o app dele envia o gasto ativo ao {{store}}.',
      denied: 'O Alecrim não tem permissão para ler o gasto ativo. Permita no {{store}} e volte.',
      deniedOrEmpty:
        'Ou o Alecrim não tem permissão para ler o gasto ativo, ou não há dados dos últimos 14 dias. No {{store}}, toque na sua foto, Apps, Alecrim e permita Energia Ativa. Depois confira se o relógio está registrando.',
      unavailable:
        'O {{store}} não está instalado ou precisa ser atualizado. Seu plano e suas consultas funcionam sem ele.',
      failed: 'O {{store}} não respondeu. Tente de novo em instantes.',
    },
    start: 'Começar a compartilhar',
    syncNow: 'Sincronizar agora',
    synced: 'Atividade em dia',
    openSettings: 'Abrir ajustes',
    neverSynced: 'Nada enviado ainda',
    queued_one: '{{count}} dia aguardando envio',
    queued_other: '{{count}} dias aguardando envio',
    refused_one: '{{count}} dia não foi aceito. Confira a data e a hora deste celular.',
    refused_other: '{{count}} dias não foram aceitos. Confira a data e a hora deste celular.',
    whatIsShared: 'O que é compartilhado',
    facts: {
      energy: {
        title: 'Só o gasto ativo diário',
        caption: 'Um total por dia dos últimos 14 dias, enviado quando você abre o app.',
      },
      privacy: {
        title: 'Nada mais é lido',
        caption: 'Nem localização, batimentos, sono, passos ou treinos.',
      },
      control: {
        title: 'Pare quando quiser',
        caption: 'Seu plano e suas consultas continuam disponíveis.',
      },
    },
    stop: {
      action: 'Parar de compartilhar',
      title: 'Parar de compartilhar?',
      message: 'Este celular deixa de enviar novos dias. {{name}} mantém os que já recebeu.',
    },
  },
  account: { nutritionist: 'Quem acompanha você', security: 'Segurança' },
  leave: {
    action: 'Encerrar acompanhamento',
    title: 'Encerrar o acompanhamento?',
    message:
      'Você deixa de ver seu plano e de compartilhar a atividade. {{name}} mantém seu prontuário, e para voltar é preciso um novo convite.',
    confirm: 'Encerrar',
    done: 'Acompanhamento encerrado',
  },
};
