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
    mismatch: 'Digite o nome completo: {{name}}',
    submit: 'Excluir definitivamente',
    done: 'Paciente excluído',
  },
  wrongPassword: 'Senha incorreta',
  needsConnection: 'Esta alteração precisa de conexão.',
  password: {
    title: 'Alterar senha',
    section: 'Sua senha',
    effect: 'Sua sessão continua aqui e é encerrada nos outros celulares.',
    current: 'Senha atual',
    new: 'Nova senha',
    unchanged: 'Escolha uma senha diferente da atual',
    submit: 'Salvar senha',
    done: 'Senha alterada',
  },
  deletion: {
    title: 'Excluir conta',
    nutritionist: {
      removed:
        'Todos os pacientes, planos, avaliações, consultas, agendamentos, pagamentos e alimentos são excluídos, no servidor e nos seus celulares.',
      kept: 'Seus pacientes mantêm a conta no app, mas deixam de ver os planos.',
    },
    patient: {
      removed:
        'Sua conta é excluída, junto com os dados do relógio que você compartilhou com seu nutricionista atual.',
      kept: 'Seu nutricionista mantém o seu prontuário, como a lei pode exigir. Você pode pedir uma cópia.',
    },
    typePassword: 'Digite sua senha para confirmar',
    submit: 'Excluir minha conta',
    confirmTitle: 'Excluir esta conta?',
    confirmMessage: 'Não será possível recuperar {{email}} nem os seus dados.',
    confirm: 'Excluir definitivamente',
  },
  export: {
    patient: 'Exportar prontuário',
    patientCaption: 'Tudo sobre este paciente',
    practice: 'Exportar tudo',
    practiceCaption: 'Pacientes, alimentos e modelos',
    pdf: 'Documento PDF',
    pdfCaption: 'Para ler, imprimir ou entregar',
    html: 'Documento para leitura',
    htmlCaption: 'Uma página com índice; abre em qualquer navegador',
    json: 'Arquivo de dados (JSON)',
    jsonCaption: 'Todos os campos, para outro sistema',
    sensitive: 'O arquivo tem dados de saúde e não é criptografado. Guarde-o em local seguro.',
    preparing: 'Preparando o arquivo…',
    progress: '{{percent}}% · Mantenha esta tela aberta',
    cancel: 'Cancelar exportação',
    cancelled: 'Exportação cancelada',
    recordFile: 'prontuário',
    incompleteTitle: 'Ainda baixando',
    incompleteMessage:
      'Nem todos os registros chegaram a este celular, então o arquivo pode sair incompleto.',
    exportAnyway: 'Exportar mesmo assim',
  },
  document: {
    practiceTitle: 'Registros do consultório',
    exportedOn: 'Exportado em {{date}}',
    sections: {
      details: 'Dados do paciente',
      assessments: 'Avaliações',
      plans: 'Planos alimentares',
      consultations: 'Consultas',
      appointments: 'Agendamentos',
      payments: 'Pagamentos',
      activity: 'Gasto ativo por dia',
      foods: 'Alimentos, por 100 g',
      templates: 'Modelos de plano',
    },
  },
  fault: {
    title: 'Algo deu errado',
    message: 'O Alecrim não conseguiu mostrar esta tela. Tudo o que você salvou continua aqui.',
  },
};
