import { createContext, use, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

/** The text and behaviour of the field inside an `InputFrame`. */
export const FieldContext = createContext<TextInputProps>({})

export type NativeFieldProps = TextInputProps & { ref?: Ref<TextInput> }

/** The platform's field. Its props come from the frame, and the rest from the `FieldContext`. */
const NativeField = (frame: NativeFieldProps) => {
  const field = use(FieldContext)

  return (
    <TextInput
      {...frame}
      {...field}
      style={[frame.style, field.style]}
      onFocus={(event) => {
        frame.onFocus?.(event)
        field.onFocus?.(event)
      }}
      onBlur={(event) => {
        frame.onBlur?.(event)
        field.onBlur?.(event)
      }}
    />
  )
}

export default NativeField
