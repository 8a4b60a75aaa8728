import type en from '../en/privacyNotice'

export default {
  NOTICE_TITLE: 'Aviso de privacidade',
  NOTICE_READ: 'Ler o aviso de privacidade',
  NOTICE_WHO_TITLE: 'Quem é responsável',
  NOTICE_WHO: '%{group} é responsável pelo tratamento dos seus dados pessoais.',
  NOTICE_WHAT_TITLE: 'Que dados são recolhidos',
  NOTICE_WHAT: 'Nome, NIF, número de identificação, data de nascimento, morada, situação profissional e rendimento, e os documentos que os comprovam. Inclui a cópia do Cartão de Cidadão ou de outro documento de identificação, que só é feita com o seu consentimento.',
  NOTICE_WHY_TITLE: 'Para que servem',
  NOTICE_WHY: 'Para preparar esta proposta de financiamento e a submeter a análise, com base no seu consentimento. Pode recusar, mas nesse caso não é possível fazer a proposta.',
  NOTICE_RECIPIENTS_TITLE: 'Quem os vê',
  NOTICE_RECIPIENTS: 'O seu vendedor, o back office do grupo e a financeira desta oferta (%{financier}).',
  NOTICE_RETENTION_TITLE: 'Durante quanto tempo',
  NOTICE_RETENTION: 'Enquanto a proposta estiver a ser tratada e, depois, pelo prazo fixado na lei ou na política de conservação do grupo.',
  NOTICE_RIGHTS_TITLE: 'Os seus direitos',
  NOTICE_RIGHTS: 'Pode retirar o consentimento a qualquer momento, sem prejuízo do tratamento já feito. Pode pedir o acesso, a retificação, o apagamento, a limitação ou a portabilidade dos seus dados, e reclamar junto da Comissão Nacional de Proteção de Dados (CNPD).',
  NOTICE_CONTACT_TITLE: 'Contacto',
  NOTICE_CONTACT_SELLER: 'Fale com o seu vendedor.',
} satisfies typeof en
