import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, maxFontScales, radii, sizes, spacing } from '../theme';

export interface InputProps extends Omit<TextInputProps, 'onChange'> {
  /** Spoken, not shown. */
  label: string;
  onChange: (text: string) => void;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, onChange, isInvalid, style, ...props }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      // On iOS this adds a Done button to number pads, which have no return key.
      enterKeyHint={props.multiline ? 'enter' : 'done'}
      {...props}
      onChangeText={onChange}
      style={[styles.input, isInvalid && styles.invalid, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inactive,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  invalid: { borderColor: colors.redText },
});
