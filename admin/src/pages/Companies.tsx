import type { ManagedCompany } from '@credit/types/back-office'
import { useState } from 'react'
import BrandPreview from '@/components/companies/BrandPreview'
import CompanyDialog from '@/components/companies/CompanyDialog'
import Page from '@/components/layout/Page'
import AddButton from '@/components/ui/AddButton'
import Columns from '@/components/ui/Columns'
import EditButton from '@/components/ui/EditButton'
import Empty from '@/components/ui/Empty'
import Loaded from '@/components/ui/Loaded'
import Note from '@/components/ui/Note'
import Section from '@/components/ui/Section'
import { useLocale } from '@/context/LocaleProvider'
import { useCompanies, useFinanciers } from '@/hooks/useCatalogue'
import { namesOf } from '@/models/options'

const Companies = () => {
  const { t } = useLocale()
  const query = useCompanies()
  const { data: financiers } = useFinanciers()
  const [editing, setEditing] = useState<{ company?: ManagedCompany }>()

  return (
    <Page title={t('COMPANIES')} intro={t('COMPANIES_INTRO')} actions={<AddButton label={t('COMPANY_NEW')} onClick={() => setEditing({})} />}>
      <Loaded query={query}>
        {(companies) => companies.length === 0 ? <Empty text={t('COMPANIES_EMPTY')} /> : (
          <Columns least={340}>
            {companies.map((company) => (
              <Section key={company.id} title={company.name} extra={<EditButton name={company.name} onClick={() => setEditing({ company })} />}>
                <BrandPreview {...company} />
                <Note>{company.financierIds.length === 0 ? t('COMPANY_NO_FINANCIERS') : `${t('FINANCIERS')}: ${namesOf(company.financierIds, financiers)}`}</Note>
              </Section>
            ))}
          </Columns>
        )}
      </Loaded>
      {editing && <CompanyDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  )
}

export default Companies
