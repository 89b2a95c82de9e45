import type * as en from '../en/history';

export const history: typeof en.history = {
  assessmentCaption: '{{date}}\u00a0· {{weight}}\u00a0· IMC\u00a0{{bmi}}',
  planCaption: '{{date}}\u00a0· v{{version}}\u00a0· {{kcal}}\u00a0kcal',
  activePlan: 'Plano ativo',
  empty: {
    title: 'Nada no histórico ainda',
    message: 'Consultas, avaliações e planos alimentares aparecem aqui conforme você os registra.',
  },
};
