import type * as en from '../en/account';

export const account: typeof en.account = {
  irreversible: 'Não é possível desfazer',
  retention: {
    title: 'A guarda do prontuário pode ser obrigatória.',
    message: 'A lei ou o seu conselho podem exigi-la por anos. Exporte uma cópia antes.',
  },
  patientDeletion: {
    effect:
      'Planos, avaliações, consultas, gravações, agendamentos, pagamentos e dados do relógio são excluídos com o paciente, em todos os celulares.',
    linkedEffect: 'A conta do paciente no app é desvinculada e deixa de mostrar o plano.',
    typeName: 'Digite o nome do paciente para confirmar',
    mismatch: 'Digite o nome completo, como aparece no topo',
    submit: 'Excluir definitivamente',
    done: 'Paciente excluído',
  },
};
