import type en from '../en/comparison'

export default {
  COMPARISON_TITLE: 'Comparação',
  COMPARISON_HOME: 'Início',
  COMPARISON_SORT: 'Ordenar por',
  COMPARISON_LOWEST_PAYMENT: 'Prestação mais baixa',
  COMPARISON_LOWEST_TOTAL: 'Total mais baixo',
  COMPARISON_EXTRA_PAYMENT: 'Mais %{amount} por mês',
  COMPARISON_EXTRA_TOTAL: 'Mais %{amount} no total',
  COMPARISON_SELECT: 'Selecionar',
  COMPARISON_SELECTED: 'Selecionada',
  COMPARISON_NOT_ELIGIBLE: 'Não elegíveis',
  COMPARISON_NO_OFFER_TITLE: 'Sem ofertas para estas condições',
  COMPARISON_NO_OFFER_TEXT: 'Veja abaixo o motivo de cada financeira e ajuste as condições.',
  COMPARISON_NO_FINANCIER_TEXT: 'Esta empresa ainda não tem financeiras. Fale com o administrador.',
  COMPARISON_SAVED: 'Guardada',
  COMPARISON_NOTES: 'Notas do vendedor',
  COMPARISON_NOTES_FIELD: 'Notas',
  COMPARISON_SELLER_ONLY: 'Nunca aparece no modo cliente nem em PDF.',
  COMPARISON_COMMISSION: 'Comissão do vendedor',
  COMPARISON_NO_COMMISSION: 'Nenhuma',
} satisfies typeof en
