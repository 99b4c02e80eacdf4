import { StyleSheet } from 'react-native';
import { radii, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { color, backgroundColor } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 3 },
});
