import type en from '../en/rateSheets'

export default {
  EXPORT_AS: 'Exportar %{format}',
  IMPORT_TITLE: 'Importar folha',
  IMPORT_INTRO: 'Um ficheiro CSV ou XLSX até %{size} e %{rows} linhas; uma exportação mostra as colunas. Escolha a financeira se a folha não tiver essa coluna. Nada muda até aplicar.',
  IMPORT_FINANCIER_IN_SHEET: 'A indicada na folha',
  IMPORT_CHOOSE: 'Escolher ficheiro',
  IMPORT_APPLY: 'Aplicar',
  IMPORT_DONE: 'Folha importada',
  IMPORT_STALE: 'As taxas mudaram depois da pré-visualização, que foi refeita. Confira-a antes de aplicar a folha.',
  SHEET_ROW: 'Linha',
  SHEET_COLUMN: 'Coluna',
  SHEET_VALUE: 'Valor',
  SHEET_CAUSE: 'Problema',
  SHEET_TABLE: 'Tabela',
  SHEET_DETAILS: 'Detalhes',
  SHEET_OUTCOME_LABEL: 'Resultado',
  SHEET_OUTCOME: { added: 'Nova', changed: 'Alterada', ended: 'Terminada', unchanged: 'Sem alteração' },
  SHEET_IGNORED: 'Ignorado, por não conter taxas: %{names}',
  SHEET_NOTHING_NEW: 'As tabelas já correspondem a esta folha. Não há nada a aplicar.',
  SHEET_PROBLEMS: {
    one: 'A folha tem 1 problema. Corrija-o e escolha o ficheiro de novo.',
    other: 'A folha tem %{count} problemas. Corrija-os e escolha o ficheiro de novo.',
  },
  SHEET_PROBLEMS_LISTED: 'São mostrados os primeiros %{listed}.',
} satisfies typeof en
