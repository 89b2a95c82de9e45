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
  unmarked: { title: 'Presenças a registrar', count: '{{listedCount}} de {{totalCount}}' },
  notDownloaded: {
    title: 'Dados ainda não baixados',
    message: 'É preciso ter conexão só na primeira vez. Depois, este celular funciona sem sinal.',
  },
  welcome: {
    title: 'Boas-vindas ao Alecrim',
    message: 'Comece por um paciente. Depois, suas consultas e pagamentos aparecem aqui.',
    addPatient: 'Cadastrar paciente',
  },
  steps: {
    title: 'Prepare seu consultório',
    consultations: { title: 'Defina seu preço', caption: 'Vale para novas consultas' },
    profile: { title: 'Informe seu registro', caption: 'Aparece nos planos e recibos' },
    pix: { title: 'Informe sua chave Pix', caption: 'Cada cobrança ganha um QR code' },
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
