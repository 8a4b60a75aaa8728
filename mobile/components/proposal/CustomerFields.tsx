import { findHints, normalizeTaxId } from '@credit/rules'
import { EMPLOYMENTS, MAX_ADDRESS_LENGTH, MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH, type Proposal } from '@credit/types'
import { Controller, type UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'
import Choice from '@/components/ui/Choice'
import type { InputProps } from '@/components/ui/Input'
import MoneyField from '@/components/ui/MoneyField'
import TextField from '@/components/ui/TextField'
import type { Anchors } from '@/hooks/proposal/useAnchors'
import { useLocale } from '@/hooks/useLocale'
import { type CustomerField, customerFields, EMPLOYMENT_KEYS } from '@/lang/proposalLabels'
import { editCustomer } from '@/services/proposals/draftEdits'
import { readCustomer, type TypedCustomer } from '@/utils/customerForm'
import EffortRate from './EffortRate'

const TAX_ID_DIGITS = 9
const NAME = { autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH } as const

const KEYBOARDS: Partial<Record<CustomerField, Partial<InputProps>>> = {
  fullName: NAME,
  representativeName: NAME,
  taxId: { inputMode: 'numeric', maxLength: MAX_IDENTIFIER_LENGTH },
  idNumber: { autoCapitalize: 'characters', maxLength: MAX_IDENTIFIER_LENGTH },
  birthDate: { inputMode: 'numeric' },
  address: { autoCapitalize: 'words', maxLength: MAX_ADDRESS_LENGTH, multiline: true },
}

interface CustomerFieldsProps {
  proposal: Proposal
  form: UseFormReturn<TypedCustomer>
  anchors: Anchors
}

const CustomerFields = ({ proposal, form: { control, getValues, setValue, setFocus, trigger }, anchors }: CustomerFieldsProps) => {
  const { t, day } = useLocale()
  const { id, customer, deal: { customerType } } = proposal
  const fields = customerFields(customerType)
  const typedFields = fields.map(([name]) => name).filter((name) => name !== 'employment')
  const slips = findHints(customer, customerType)
  const hints: Partial<TypedCustomer> = {
    taxId: slips.taxId && t('HINT_TAX_ID_NOT_PERSONAL'),
    idNumber: t(slips.idNumber ? 'HINT_CITIZEN_CARD' : 'CUSTOMER_ID_HINT'),
    birthDate: t('DAY_PATTERN'),
  }

  const edit = (name: CustomerField, text: string) => {
    editCustomer(id, { [name]: readCustomer({ ...getValues(), [name]: text })[name] })
    // A wrong check digit shows while the customer's card is still in hand.
    if (name === 'taxId' && (normalizeTaxId(text).length >= TAX_ID_DIGITS || control.getFieldState(name).invalid)) {
      void trigger(name)
    }
  }

  /** A number pad has no slash, so a date typed as digits gets its slashes on leaving. */
  const writeDateOut = () => {
    const { birthDate } = readCustomer(getValues())
    if (birthDate) {
      setValue('birthDate', day(birthDate))
    }
  }

  const renderField = (name: CustomerField, label: string) => {
    if (name === 'employment') {
      return (
        <Controller
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <Choice
              label={label}
              options={EMPLOYMENTS.map((value) => ({ value: value as string, label: t(EMPLOYMENT_KEYS[value]) }))}
              value={field.value}
              error={fieldState.invalid ? t('OBSTACLE_REQUIRED') : undefined}
              onChange={(value) => {
                field.onChange(value)
                edit(name, value)
              }}
            />
          )}
        />
      )
    }
    const Field = name === 'monthlyIncome' ? MoneyField : TextField
    const next = typedFields[typedFields.indexOf(name) + 1]
    return (
      <Field
        control={control}
        name={name}
        label={label}
        hint={hints[name]}
        // The phone must neither offer the seller's own details nor learn the customer's.
        autoComplete="off"
        importantForAutofill="no"
        autoCorrect={false}
        returnKeyType={next ? 'next' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => next && setFocus(next)}
        onChangeText={(text: string) => edit(name, text)}
        onBlur={name === 'birthDate' ? writeDateOut : undefined}
        {...KEYBOARDS[name]}
      />
    )
  }

  return (
    <>
      {fields.map(([name, key]) => <View key={name} ref={anchors.at(`customer.${name}`)}>{renderField(name, t(key))}</View>)}
      <EffortRate proposal={proposal} />
    </>
  )
}

export default CustomerFields
