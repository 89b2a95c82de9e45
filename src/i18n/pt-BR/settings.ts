import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Ajustes',
  language: 'Idioma',
  saved: 'Ajustes salvos',
  profile: 'Perfil',
  consultations: 'Padrões de consulta',
  consultationsCaption: '{{price}} · {{duration}} min',
  region: 'Moeda e fuso horário',
  pix: 'Pix',
  pixMissing: 'Adicione uma chave para gerar QR codes',
  pixIntroduction:
    'Pagamentos pendentes em reais ganham um QR code para esta chave. O dinheiro vai direto para o seu banco.',
  pixKeyHint: 'CPF, CNPJ, celular com +55, e-mail ou chave aleatória',
  pixKeyInvalid: 'Esta chave Pix não é válida. Confira os dígitos.',
  registerNumberHint: 'Aparece nos planos e recibos',
  registerNumberMissing: 'Adicione seu registro profissional',
  consultationsIntroduction:
    'Novos agendamentos começam com estes valores. Você pode mudá-los em cada um.',
  currencyHint: 'Os valores existentes não são convertidos',
  timeZoneHint: 'Vale para a agenda e os vencimentos',
  timeZoneUnsupported: 'Este celular não conhece esse fuso. Escolha uma cidade próxima.',
  unsentCount_one: '{{count}} alteração ainda não enviada',
  unsentCount_other: '{{count}} alterações ainda não enviadas',
  fields: {
    name: 'Nome',
    registerNumber: 'Registro profissional',
    defaultPrice: 'Preço padrão',
    defaultDurationMin: 'Duração padrão',
    currency: 'Moeda',
    timeZone: 'Fuso horário',
    pixKey: 'Chave Pix',
    pixCity: 'Cidade',
  },
};
