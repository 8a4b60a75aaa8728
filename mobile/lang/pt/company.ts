import type en from '../en/company'

export default {
  COMPANY_PICKER_TITLE: 'Escolha a empresa',
  COMPANY_PICKER_INTRO: 'A empresa define a marca que o cliente vê e as financeiras que pode propor.',
  COMPANY_CURRENT: 'Empresa atual',
  COMPANY_LOGO: 'Logótipo de %{name}',
  COMPANY_NONE_TITLE: 'Ainda sem empresa',
  COMPANY_NONE_TEXT: 'Peça ao administrador para associar a sua conta a uma empresa.',
} satisfies typeof en
