import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../../components/theme';
import { Text } from '../../components/ui/Text';

interface AvatarProps {
  name: string;
  /** A team is a rounded square, and a person a circle. */
  isTeam?: boolean;
  isCoach?: boolean;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.split(/\s+/, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isTeam, isCoach, size = sizes.touchTarget }: AvatarProps) {
  const { backgroundColor } = isCoach ? tones.info : tones.neutral;
  const borderRadius = isTeam ? radii.control : radii.pill;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <Text
        variant={size < sizes.touchTarget ? 'smallStrong' : 'bodyStrong'}
        color={isCoach ? 'info' : 'text'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
