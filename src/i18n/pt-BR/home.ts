import type * as en from '../en/home';

export const home: typeof en.home = {
  foods: 'Alimentos',
  settings: 'Ajustes',
  noAppointmentsToday: 'Nenhuma consulta hoje',
  next: {
    now: 'Agora',
    inMinutes: 'Próxima · em {{minutes}} min',
    later: 'Próxima',
    noneTitle: 'Sua agenda está livre',
    noneMessage: 'Nada marcado para os próximos {{days}} dias.',
  },
  welcome: {
    title: 'Boas-vindas ao Alecrim',
    message: 'Comece por um paciente. Depois, suas consultas e pagamentos aparecem aqui.',
    addPatient: 'Cadastrar paciente',
  },
  steps: {
    title: 'Prepare seu consultório',
    done: 'Feito',
    settings: { title: 'Defina seu preço', caption: 'Ele preenche cada novo agendamento' },
    foods: { title: 'Adicione alimentos', caption: 'Os planos são montados com eles' },
  },
  create: {
    patient: 'Paciente',
    appointment: 'Agendamento',
    consultation: 'Consulta',
    assessment: 'Avaliação',
    payment: 'Pagamento',
    food: 'Alimento',
  },
};
