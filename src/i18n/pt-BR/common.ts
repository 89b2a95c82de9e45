import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: 'Alecrim',
  add: 'Adicionar',
  back: 'Voltar',
  cancel: 'Cancelar',
  choose: 'Escolher',
  clearSearch: 'Limpar busca',
  close: 'Fechar',
  delete: 'Excluir',
  discard: 'Descartar',
  discardTitle: 'Descartar as alterações?',
  discardMessage: 'O que você preencheu ainda não foi salvo.',
  done: 'Concluir',
  edit: 'Editar',
  hideText: 'Ocultar',
  keepEditing: 'Continuar editando',
  loading: 'Carregando',
  missingTitle: 'Não está mais aqui',
  missingMessage: 'Este registro foi excluído, neste celular ou em outro.',
  more: 'Mais',
  noResults: 'Nenhum resultado',
  noResultsMessage: 'Confira a grafia ou use menos palavras.',
  retry: 'Tentar de novo',
  save: 'Salvar',
  searchByName: 'Buscar por nome',
  showText: 'Mostrar',
  today: 'Hoje',
  tomorrow: 'Amanhã',
  undo: 'Desfazer',
  yesterday: 'Ontem',
  greeting: { morning: 'Bom dia,', afternoon: 'Boa tarde,', evening: 'Boa noite,' },
};

export const tabs: typeof en.tabs = {
  home: 'Início',
  patients: 'Pacientes',
  schedule: 'Agenda',
  finance: 'Finanças',
  create: 'Criar',
};

export const units: typeof en.units = {
  cm: 'cm',
  g: 'g',
  kcal: 'kcal',
  kg: 'kg',
  min: 'min',
  mm: 'mm',
  percent: '%',
};

export const validation: typeof en.validation = {
  required: 'Obrigatório',
  invalid: 'Digite um número',
  ambiguous: 'Milhar ou decimal? Tire o separador ou use duas casas',
  range: 'Digite de {{minimum}} a {{maximum}} {{unit}}',
  integer: 'Digite um número inteiro',
  decimals_one: 'Use no máximo {{count}} casa decimal',
  decimals_other: 'Use no máximo {{count}} casas decimais',
  tooLong: 'Use no máximo {{maximum}} caracteres',
  email: 'Digite um endereço como nome@exemplo.com',
  summary: 'Confira os campos marcados',
};

export const errors: typeof en.errors = {
  unreachable: 'Sem conexão com o servidor. Confira o sinal e tente de novo.',
  rateLimited: 'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
  server: 'O servidor não conseguiu concluir. Tente de novo em instantes.',
  device: 'Este celular não conseguiu concluir. Confira o espaço livre e tente de novo.',
  startupTitle: 'Seus dados não abriram',
  startupMessage:
    'Nada foi apagado. Desbloqueie o celular, confira o espaço livre e tente de novo.',
};
