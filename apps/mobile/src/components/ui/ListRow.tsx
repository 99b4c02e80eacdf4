import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Shown beside the title. */
  badge?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  onPress,
}: ListRowProps) {
  const titleText = <Text variant="bodyStrong">{title}</Text>;
  const content = (
    <>
      {icon ? (
        <View style={styles.iconTile}>
          <Icon name={icon} size={22} />
        </View>
      ) : (
        leading
      )}
      <Column fill>
        {badge ? (
          <Row wrap style={styles.titleRow}>
            {titleText}
            {badge}
          </Row>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress ? <Icon name="chevron-forward" color="muted" /> : null)}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titleRow: { rowGap: 0 },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
