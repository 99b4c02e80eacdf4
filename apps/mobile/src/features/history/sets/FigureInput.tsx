import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../../components/theme';
import { NumberInput, type NumberInputProps } from '../../../components/ui/NumberInput';

export type SetStatus = 'completed' | 'next' | 'pending';

/** A centred number in a row of figures. */
export function FigureInput({
  status = 'next',
  placeholder,
  style,
  ...input
}: NumberInputProps & { status?: SetStatus }) {
  const showsWords = placeholder !== undefined && typeof input.value !== 'number';
  return (
    <NumberInput
      {...input}
      maxFontSizeMultiplier={1.2}
      placeholder={placeholder ?? '–'}
      style={[
        styles.input,
        input.isInvalid ? null : styles[status],
        showsWords && styles.words,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, fontFamily: fonts.condensed, fontSize: 22, textAlign: 'center' },
  completed: { borderColor: colors.transparent, backgroundColor: colors.transparent },
  next: { borderColor: colors.inactive },
  pending: { borderColor: colors.transparent, color: colors.muted },
  words: { fontSize: 14 },
});
