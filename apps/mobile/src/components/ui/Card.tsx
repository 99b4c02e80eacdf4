import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type SpacingName } from '../theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  label?: string;
  /** Shown opposite the label. A string is set as muted text. */
  accessory?: ReactNode;
  gap?: SpacingName;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  testID?: string;
  children: ReactNode;
}

export function Card({ label, accessory, gap = 'md', onPress, testID, children }: CardProps) {
  const style = [styles.card, { gap: spacing[gap] }];
  const content = (
    <>
      {label ? (
        <Row justify="space-between">
          <Text variant="label" color="muted">
            {label}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="small" color="muted" align="right">
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </Row>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
