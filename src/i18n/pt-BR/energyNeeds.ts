import type * as en from '../en/energyNeeds';

export const energyNeeds: typeof en.energyNeeds = {
  title: 'Necessidade energética',
  basis: '{{weight}} e {{height}} em {{date}}',
  kcal: '{{kcal}} kcal',
  kcalPerKg: '{{kcal}} kcal por kg',
  expenditure: 'Gasto diário',
  expenditureBasis: 'Repouso × {{factor}}',
  target: 'Meta diária',
  restingEnergy: 'Gasto em repouso',
  equations: {
    mifflinStJeor: 'Mifflin-St Jeor',
    harrisBenedict: 'Harris-Benedict 1984',
    faoWhoUnu: 'FAO/OMS/UNU',
    cunningham: 'Cunningham',
  },
  unavailable: {
    outsideAges: 'Para adultos, a partir de {{age}} anos',
    needsSex: 'Escolha os coeficientes primeiro',
    needsLeanMass: 'Requer massa magra ou gordura na última avaliação',
  },
  activityFactor: 'Fator de atividade',
  activity: {
    sedentary: 'Sedentarismo',
    sedentaryOrLight: 'Sedentarismo ou atividade leve',
    light: 'Atividade leve',
    moderate: 'Atividade moderada',
    vigorous: 'Atividade intensa',
    extreme: 'Atividade muito intensa',
  },
  adultFactors: 'Estes fatores são para adultos e não incluem a energia para o crescimento.',
  goal: 'Objetivo',
  goals: { lose: 'Perder', maintain: 'Manter', gain: 'Ganhar' },
  adjustment: {
    lose: '{{kcal}} kcal a menos por dia',
    maintain: 'Sem ajuste',
    gain: '{{kcal}} kcal a mais por dia',
  },
  decrease: 'Diminuir {{kcal}} kcal',
  increase: 'Aumentar {{kcal}} kcal',
  outsidePlanLimits: 'Um plano não aceita meta de {{kcal}} kcal, então vale o limite mais próximo.',
  apply: 'Usar {{kcal}} kcal',
  empty: {
    title: 'Nenhuma avaliação ainda',
    message: 'As equações precisam de peso e altura. O plano continua aberto enquanto você avalia.',
  },
};
