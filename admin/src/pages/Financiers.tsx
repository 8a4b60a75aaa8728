import type { ManagedFinancier } from '@credit/types/back-office'
import { useState } from 'react'
import AddOnList from '@/components/financiers/AddOnList'
import FinancierDialog from '@/components/financiers/FinancierDialog'
import Page from '@/components/layout/Page'
import AddButton from '@/components/ui/AddButton'
import Columns from '@/components/ui/Columns'
import EditButton from '@/components/ui/EditButton'
import Empty from '@/components/ui/Empty'
import Loaded from '@/components/ui/Loaded'
import Section from '@/components/ui/Section'
import Tag from '@/components/ui/Tag'
import { useLocale } from '@/context/LocaleProvider'
import { useFinanciers } from '@/hooks/useCatalogue'

const Financiers = () => {
  const { t } = useLocale()
  const query = useFinanciers()
  const [editing, setEditing] = useState<{ financier?: ManagedFinancier }>()

  return (
    <Page title={t('FINANCIERS')} intro={t('FINANCIERS_INTRO')} actions={<AddButton label={t('FINANCIER_NEW')} onClick={() => setEditing({})} />}>
      <Loaded query={query}>
        {(financiers) => financiers.length === 0 ? <Empty text={t('FINANCIERS_EMPTY')} /> : (
          <Columns least={400}>
            {financiers.map((financier) => (
              <Section
                key={financier.id}
                title={financier.name}
                extra={(
                  <>
                    <Tag label={t(financier.active ? 'FINANCIER_ACTIVE' : 'FINANCIER_INACTIVE')} tone={financier.active ? 'success' : 'neutral'} />
                    <EditButton name={financier.name} onClick={() => setEditing({ financier })} />
                  </>
                )}
              >
                <AddOnList financier={financier} />
              </Section>
            ))}
          </Columns>
        )}
      </Loaded>
      {editing && <FinancierDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  )
}

export default Financiers
