import type en from '../en/customerMode'

export default {
  CUSTOMER_MODE: 'Modo cliente',
  CUSTOMER_MODE_LEAVE: 'Sair do modo cliente',
  CUSTOMER_MODE_LEAVE_TEXT: 'Devolva o dispositivo ao vendedor.',
  CUSTOMER_MODE_NEEDS_PIN: 'Defina primeiro um PIN. Vai usá-lo para sair do modo cliente, para que o cliente não veja mais nada.',
  CUSTOMER_MODE_PER_MONTH: 'por mês, durante %{count} meses',
  CUSTOMER_MODE_WITH_BALLOON: 'e valor residual de %{amount} no final',
  CUSTOMER_MODE_OPENING_FEE: 'Comissão de abertura, financiada',
  CUSTOMER_MODE_MONTHLY_FEE: 'Comissão mensal, incluída',
  CUSTOMER_MODE_STAMP_DUTY: 'Imposto do selo, na assinatura',
  CUSTOMER_MODE_ADD_ONS: 'Serviços opcionais, incluídos',
  CUSTOMER_MODE_WITHOUT_ADD_ONS: 'Prestação sem serviços',
  CUSTOMER_MODE_NOTICE: 'Simulação indicativa com as taxas de %{day}, sujeita a aprovação da financeira. Não é a Ficha de Informação Normalizada (FIN). A TAEG não inclui os serviços opcionais. O total a pagar (MTIC mais serviços escolhidos) não inclui a entrada inicial.',
} satisfies typeof en
