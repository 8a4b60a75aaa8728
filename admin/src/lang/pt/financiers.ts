import type en from '../en/financiers'

export default {
  FINANCIER: 'Financeira',
  FINANCIERS: 'Financeiras',
  FINANCIERS_INTRO: 'As financeiras parceiras e os serviços que cada uma vende com o crédito.',
  FINANCIERS_EMPTY: 'Ainda não há financeiras. Crie a primeira em Financeiras.',
  FINANCIER_NEW: 'Nova financeira',
  FINANCIER_EDIT: 'Editar financeira',
  FINANCIER_ACTIVE: 'Ativa',
  FINANCIER_INACTIVE: 'Inativa',
  FINANCIER_ACTIVE_HINT: 'Uma financeira inativa não entra em novas simulações. As guardadas mantêm a oferta.',
  ADD_ONS_EMPTY: 'Sem serviços, como seguro ou extensão de garantia.',
  ADD_ON_NEW: 'Novo serviço',
  ADD_ON_EDIT: 'Editar serviço',
  ADD_ON_PRICING_LABEL: 'Tipo de preço',
  ADD_ON_PRICING: { monthlyFixed: 'Valor fixo', percentOfFinanced: 'Percentagem do montante financiado' },
  ADD_ON_PRICE: { monthlyFixed: '%{price} por mês', percentOfFinanced: '%{price} do montante financiado, por mês' },
  ADD_ON_VALUE: 'Preço mensal',
  ADD_ON_VALUE_HINT: 'Acresce a cada mensalidade.',
  ADD_ON_REMOVE: 'Remover serviço',
  ADD_ON_REMOVE_MESSAGE: '%{name} deixa de ser proposto. As simulações e propostas guardadas mantêm-no.',
  ADD_ON_REMOVED: 'Serviço removido',
} satisfies typeof en
