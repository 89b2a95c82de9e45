import type * as en from '../en/foods';

export const foods: typeof en.foods = {
  title: 'Alimentos',
  new: 'Novo alimento',
  edit: 'Editar alimento',
  import: 'Importar alimentos',
  search: 'Buscar alimentos',
  per100: 'por 100 g',
  valuesPer100: 'Valores por 100 g',
  macroSummary: 'P {{protein}} · C {{carb}} · G {{fat}}',
  allergyFlag: 'Confira a restrição: {{matches}}',
  segments: { own: 'Meus alimentos', reference: 'Referência' },
  empty: {
    title: 'Nenhum alimento ainda',
    message: 'Adicione o primeiro alimento, com os valores por 100 g.',
    action: 'Adicionar alimento',
    importAction: 'Importar uma planilha',
  },
  fields: {
    name: 'Nome',
    kcal100: 'Energia',
    protein100: 'Proteína',
    carb100: 'Carboidrato',
    fat100: 'Gordura',
    measures: 'Medidas caseiras',
  },
  form: {
    food: 'Alimento',
    editSubtitle: 'Os planos salvos não mudam',
    kilojouleTitle: 'Parece estar em kJ ({{kcal}} kcal).',
    kilojouleAction: 'Toque para converter.',
    measuresHint: 'Opcional. Com uma medida, o plano mostra “2 fatias” além dos gramas.',
    measureName: 'Medida {{number}}',
    measureGrams: 'Peso {{number}}',
    measurePlaceholder: 'fatia',
    addMeasure: 'Adicionar medida',
    removeMeasure: 'Remover medida {{number}}',
    save: 'Salvar alimento',
    saved: 'Alimento salvo',
  },
  deletion: {
    action: 'Excluir alimento',
    title: 'Excluir {{name}}?',
    message: 'Ele sai da sua lista. Os planos salvos continuam como estão.',
    done: 'Alimento excluído',
  },
  reference: {
    source: 'USDA',
    credit:
      '{{total}} alimentos da tabela do USDA (SR28). Os nomes estão em inglês, mas a busca entende palavras comuns em português.',
    detailSubtitle: 'USDA SR28, nº {{number}} · por 100 g',
    copy: 'Copiar para meus alimentos',
    copied: 'Copiado para Meus alimentos',
  },
  picker: {
    recent: 'Recente',
    newSubtitle: 'Fica em Meus alimentos e entra no plano',
    noResultsMessage: 'Confira a grafia ou crie este alimento.',
    create: 'Criar alimento',
    allergyNote:
      'Os alertas usam só o nome do alimento. Confira também os ingredientes dos outros.',
  },
};
