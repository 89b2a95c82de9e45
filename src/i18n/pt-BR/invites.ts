import type * as en from '../en/invites';

export const invites: typeof en.invites = {
  title: 'App do paciente',
  status: {
    none: 'Sem convite',
    open: 'Convite ativo',
    expired: 'Convite expirado',
    linked: 'Vinculado',
  },
  description: {
    none: 'Com um código, {{name}} vê o plano e as consultas e compartilha o gasto do relógio.',
    expired: 'O código não foi usado em 72 horas. Gere outro para {{name}}.',
    linked: '{{name}} vê o plano e as consultas, nunca suas anotações nem os pagamentos.',
  },
  generate: 'Gerar convite',
  share: 'Enviar convite',
  validUntil: 'Válido até {{expiry}}',
  needsConnection: 'Precisa de conexão',
  patientNotSynced: 'Este cadastro ainda não foi sincronizado. Tente de novo depois disso.',
  message:
    'Olá, {{name}}! Acompanhe seu plano alimentar no app Alecrim: toque em Criar conta, escolha Paciente e digite o código {{code}}. Ele vale uma vez, até {{expiry}}.',
  replace: { title: 'Trocar o código?', message: 'O código atual deixa de funcionar.' },
  unlink: {
    action: 'Desvincular conta',
    title: 'Desvincular a conta de {{name}}?',
    message:
      '{{name}} deixa de ver o plano e de compartilhar o gasto do relógio. Os dias já enviados ficam no prontuário.',
    done: 'Conta desvinculada',
  },
  role: { label: 'Eu sou', nutritionist: 'Nutricionista', patient: 'Paciente' },
  code: {
    label: 'Código do convite',
    hint: 'Os {{count}} caracteres que você recebeu',
    length: 'Digite os {{count}} caracteres do código',
    invalid: 'Convite inválido ou expirado',
  },
  redeem: { open: 'Digitar código', title: 'Usar um convite', submit: 'Confirmar' },
};
