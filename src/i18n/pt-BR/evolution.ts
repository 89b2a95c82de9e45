import type * as en from '../en/evolution';

export const evolution: typeof en.evolution = {
  empty: {
    title: 'Adicione outra avaliação para ver a tendência',
    message: 'Peso, IMC, gordura e cintura viram gráficos a partir de duas avaliações.',
  },
  needsTwoValues: 'Registre esta medida em duas avaliações para ver o gráfico.',
  chartLabel: '{{measure}} ao longo do tempo',
  changeSince: '{{change}} desde {{date}}',
  planVersion: 'Plano v{{version}}',
  otherMeasures: 'Outras medidas',
  report: {
    share: 'PDF',
    title: 'Relatório de evolução',
    issuedOn: 'Emitido em {{date}}',
    changes: 'Variações',
    assessments: 'Avaliações',
    columns: { measure: 'Medida', first: 'Inicial', latest: 'Atual', change: 'Variação' },
  },
};
