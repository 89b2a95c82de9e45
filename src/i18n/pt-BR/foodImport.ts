import type * as en from '../en/foodImport';

export const foodImport: typeof en.foodImport = {
  intro: {
    title: 'Traga sua tabela',
    message: 'Sua própria planilha ou uma tabela publicada, como a TACO.',
    formats: {
      title: 'CSV, XLSX ou XLS',
      caption: 'Até {{megabytes}} MB e {{rows}} linhas',
    },
    columns: {
      title: 'Você confirma as colunas',
      caption: 'Nome, energia, proteína, carboidrato e gordura',
    },
    duplicates: {
      title: 'Sem duplicatas',
      caption: 'Um alimento que você já tem fica como está',
    },
  },
  chooseFile: 'Escolher arquivo',
  chooseAnotherFile: 'Escolher outro arquivo',
  reading: 'Lendo o arquivo…',
  offline: 'A importação precisa de conexão.',
  columns: 'Colunas',
  column: 'Coluna {{number}}',
  sample: 'Exemplo: {{sample}}',
  energyUnit: 'Unidade de energia',
  kilojoules: 'kJ',
  serving: 'Valores por',
  otherWeight: 'Outro peso…',
  weightInColumn: 'Gramas em “{{column}}”',
  servingWeight: 'Peso da porção',
  encoding: 'Arquivo salvo no',
  encodingHint: 'Troque se os acentos aparecerem errados.',
  encodings: { cp1252: 'Windows', mac_roman: 'Mac', cp850: 'MS-DOS' },
  incomplete: {
    title: 'Escolha as colunas.',
    message: 'Cada valor precisa de uma coluna própria.',
  },
  counts: {
    new_one: 'alimento novo',
    new_other: 'alimentos novos',
    imported_one: 'alimento importado',
    imported_other: 'alimentos importados',
    existing: 'Já cadastrados',
  },
  blankMacros_one:
    '{{count}} alimento tem proteína, carboidrato ou gordura em branco. O valor fica 0.',
  blankMacros_other:
    '{{count}} alimentos têm proteína, carboidrato ou gordura em branco. O valor fica 0.',
  firstFoods: 'Primeiros alimentos',
  skippedRows: 'Linhas ignoradas',
  row: 'Linha {{number}}',
  unnamed: 'Sem nome',
  reasons: {
    missingName: 'O nome está em branco',
    nameTooLong: 'O nome é longo demais',
    missingEnergy: 'Sem valor de energia',
    invalidNumber: 'Não é um número',
    invalidServing: 'Sem o peso da porção em gramas',
    outOfRange: 'Impossível em 100 g. Confira a unidade e a porção',
    extraCells: 'Mais células que o cabeçalho. Ponha o nome entre aspas',
    duplicate: 'Mesmo nome de uma linha anterior',
    totalRow: 'É um total, não um alimento',
  },
  confirm_one: 'Importar {{total}} alimento',
  confirm_other: 'Importar {{total}} alimentos',
  done: {
    title: 'Todas as linhas foram lidas',
    message: 'Tudo está em Meus alimentos, pronto para os planos.',
  },
  nothingNew: 'Nada de novo para importar',
  errors: {
    too_large: 'O arquivo passa de {{megabytes}} MB. Divida-o ou remova as colunas que não usa.',
    too_many_rows: 'A tabela tem mais de {{rows}} linhas. Divida-a em arquivos menores.',
    workbook_too_large:
      'A planilha fica grande demais ao abrir. Salve a aba de alimentos como CSV.',
    unreadable_file:
      'O arquivo está danificado, tem senha ou não é uma planilha. Salve-o de novo como CSV ou XLSX.',
    no_table:
      'Nenhum valor foi encontrado. O arquivo precisa ter um alimento por linha, com números.',
  },
};
