import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme';

export interface UncontrolledInputProps extends Omit<
  TextInputProps,
  'defaultValue' | 'maxLength' | 'onBlur'
> {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Takes a `value`, but leaves the native input uncontrolled: a controlled value or `maxLength`
 * interrupts Japanese composition on iOS. A `value` that the user did not type remounts the input.
 */
export function UncontrolledInput({
  value,
  onChangeText,
  onFocusChange,
  ...inputProps
}: UncontrolledInputProps & { onFocusChange: (isFocused: boolean) => void }): ReactNode {
  const inputRef = useRef<TextInput>(null);
  // A native input whose text style changes goes back to its `defaultValue`.
  const textStyleKey = `${useTheme().dark}/${useWindowDimensions().fontScale}`;
  const [input, setInput] = useState({ key: 0, initialText: value, text: value });
  const [previous, setPrevious] = useState({ value, textStyleKey });

  if (value !== previous.value || textStyleKey !== previous.textStyleKey) {
    setPrevious({ value, textStyleKey });
    const needsRemount =
      textStyleKey !== previous.textStyleKey || (value !== input.text && value !== '');
    setInput(
      needsRemount
        ? { key: input.key + 1, initialText: value, text: value }
        : { ...input, text: value },
    );
  }

  // Unlike a remount, clearing keeps the keyboard open.
  useEffect(() => {
    if (value === '') {
      inputRef.current?.clear();
    }
  }, [value]);

  // An input that unmounts reports no blur.
  useEffect(() => () => onFocusChange(false), [input.key, onFocusChange]);

  return (
    <TextInput
      key={input.key}
      ref={inputRef}
      defaultValue={input.initialText}
      {...inputProps}
      onChangeText={(text) => {
        setInput({ ...input, text });
        onChangeText(text);
      }}
      onFocus={(event) => {
        onFocusChange(true);
        inputProps.onFocus?.(event);
      }}
      onBlur={() => onFocusChange(false)}
    />
  );
}
