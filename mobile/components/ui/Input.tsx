import { useState } from 'react'
import type { StyleProp, TextInputProps, TextStyle } from 'react-native'
import InputFrame, { type InputFrameProps } from './InputFrame'
import { FieldContext } from './NativeField'

export interface InputProps extends Omit<InputFrameProps, 'inUse' | 'onFocusChange'>, Omit<TextInputProps, 'style'> {
  value: string
  contentStyle?: StyleProp<TextStyle>
}

/** A labelled field. A keystroke redraws its text alone, as the frame takes several times as long. */
const Input = ({ label, placeholder, error, hint, suffix, action, multiline, style, ref, contentStyle, ...field }: InputProps) => {
  const [isFocused, setFocused] = useState(false)
  const frame = { label, placeholder, error, hint, suffix, action, multiline, style, ref }

  return (
    <FieldContext value={{ ...field, style: contentStyle }}>
      <InputFrame {...frame} inUse={isFocused || Boolean(field.value)} onFocusChange={setFocused} />
    </FieldContext>
  )
}

export default Input
