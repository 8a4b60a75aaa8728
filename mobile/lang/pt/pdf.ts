import type en from '../en/pdf'

export default {
  PDF_ACTION: 'Partilhar PDF',
  PDF_SHARE: 'Partilhar',
  PDF_PRINT: 'Imprimir ou guardar',
  PDF_SHARE_FAILED: 'Não foi possível partilhar o PDF. Tente de novo.',
  PDF_SIMULATION: 'Simulação de financiamento',
  PDF_PROPOSAL: 'Proposta de financiamento',
  PDF_RATES_OF: 'Taxas de %{day}',
  PDF_OFFERS: { one: 'Oferta', other: 'Ofertas' },
  PDF_FINANCIER: 'Financeira',
  PDF_ADD_ON: 'Serviço',
  PDF_WITH_ADD_ONS: 'com serviços',
  PDF_NAME: 'Nome',
  PDF_REPRESENTATIVE: 'Representante',
  PDF_TAX_ID: 'NIF',
  PDF_STATUS: 'Estado',
  PDF_SUBMITTED: 'Submetida em',
  PDF_INDICATIVE: 'Este documento é indicativo e está sujeito a aprovação da financeira. Não é a Ficha de Informação Normalizada (FIN).',
  PDF_FEES: 'A comissão de abertura é financiada, a comissão mensal está na prestação e o imposto do selo é pago na assinatura. O total a pagar conta cada um uma só vez.',
} satisfies typeof en
