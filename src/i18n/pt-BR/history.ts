import type * as en from '../en/history';

export const history: typeof en.history = {
  assessmentCaption: '{{date}}\u00a0· {{weight}}\u00a0· IMC\u00a0{{bmi}}',
  planCaption: '{{date}}\u00a0· Plano\u00a0v{{version}}\u00a0· {{kcal}}\u00a0kcal',
  activePlanCaption: '{{date}}\u00a0· Plano ativo\u00a0v{{version}}\u00a0· {{kcal}}\u00a0kcal',
  empty: {
    title: 'Nada no histórico ainda',
    message: 'Consultas, avaliações e planos alimentares aparecem aqui conforme você os registra.',
  },
};
