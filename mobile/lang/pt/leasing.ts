/**
 * A lease is paid in "rendas", where a loan is paid in "prestações". Its down payment stays "entrada inicial", since a
 * "primeira renda" would be read as one of the term's.
 */
export default {
  OFFER_MONTHLY_PAYMENT: 'Renda mensal',
  COMPARISON_LOWEST_PAYMENT: 'Renda mais baixa',
  GRID_HELP: 'A renda mais baixa para cada prazo e entrada. Toque numa para a aplicar.',
  GRID_OFFER: 'renda %{payment}, %{financier}',
  SCHEDULE_PAYMENTS: '%{count} rendas de',
  CUSTOMER_MODE_WITHOUT_ADD_ONS: 'Renda sem serviços',
  CUSTOMER_EFFORT_NOTE: 'Peso desta renda no rendimento. É apenas informativa.',
  PROPOSAL_ADD_ONS_NOTE: 'Os serviços opcionais estão na renda, mas não na TAEG.',
  PDF_FEES: 'A comissão de abertura é financiada, a comissão mensal está na renda e o imposto do selo é pago na assinatura. O total a pagar conta cada um uma só vez.',
}
