import type * as en from '../en/history';

export const history: typeof en.history = {
  assessmentCaption: '{{date}} · {{weight}} · IMC\u00a0{{bmi}}',
  planCaption: '{{date}} · Plano\u00a0v{{version}} · {{kcal}}\u00a0kcal',
  activePlanCaption: '{{date}} · Plano ativo\u00a0v{{version}} · {{kcal}}\u00a0kcal',
  empty: {
    title: 'Nada no histórico ainda',
    message: 'Consultas, avaliações e planos alimentares aparecem aqui conforme você os registra.',
  },
};
