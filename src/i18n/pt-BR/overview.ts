import type * as en from '../en/overview';

export const overview: typeof en.overview = {
  bmiOnDate: 'IMC · {{date}}',
  firstAssessment: {
    title: 'Nenhuma avaliação ainda',
    message: 'Basta o peso para ver o IMC e começar a acompanhar a evolução.',
    action: 'Fazer a primeira avaliação',
  },
  actions: { consult: 'Atender', assess: 'Avaliar', book: 'Agendar', message: 'Contatar' },
  messageGreeting: 'Olá, {{name}}!',
  plan: {
    create: 'Criar plano alimentar',
    none: 'Nenhum plano ativo',
    active: 'Plano ativo · v{{version}} · {{kcal}}\u00a0kcal',
  },
  details: 'Dados',
  sexAndHeight: 'Sexo e altura',
  contactCopied: 'Nenhum app deste celular abre esse contato, então ele foi copiado',
  archived: { title: 'Cadastro arquivado.', message: 'Toque para reativar.' },
};
