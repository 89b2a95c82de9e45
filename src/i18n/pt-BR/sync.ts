import type * as en from '../en/sync';

export const sync: typeof en.sync = {
  offline: 'Sem conexão — as alterações serão enviadas',
  problem: {
    server: 'Servidor sem resposta — as alterações serão enviadas',
    storage: 'Sincronização pausada — libere espaço no celular',
  },
  needsAttention_one: '{{count}} alteração precisa de atenção',
  needsAttention_other: '{{count}} alterações precisam de atenção',
  mark: { waiting: 'Aguardando envio', failed: 'Não enviado' },
};
