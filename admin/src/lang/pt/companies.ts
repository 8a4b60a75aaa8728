import type en from '../en/companies'

export default {
  COMPANY: 'Empresa',
  COMPANIES: 'Empresas',
  COMPANIES_INTRO: 'As marcas e concessionários do grupo, cada um com a sua imagem e as suas financeiras.',
  COMPANIES_EMPTY: 'Ainda não há empresas. Crie a primeira em Empresas.',
  COMPANY_NEW: 'Nova empresa',
  COMPANY_EDIT: 'Editar empresa',
  COMPANY_NO_FINANCIERS: 'Ainda sem financeiras, por isso os vendedores não têm ofertas.',
  COMPANY_FINANCIERS_HINT: 'Os vendedores da empresa comparam as ofertas destas financeiras.',
  BRAND_COLOR: { primaryColor: 'Cor principal', secondaryColor: 'Cor secundária' },
  BRAND_PICK: { primaryColor: 'Escolher a cor principal', secondaryColor: 'Escolher a cor secundária' },
  BRAND_PREVIEW: 'Aspeto da marca na aplicação',
  BRAND_PREVIEW_BUTTON: 'Nova simulação',
  LOGO_CHOOSE: 'Escolher logótipo',
  LOGO_REMOVE: 'Remover logótipo',
  LOGO_HINT: 'PNG, JPG ou WebP, até %{size}.',
} satisfies typeof en
