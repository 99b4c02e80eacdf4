import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadCount } from '../chat/selectors';

const MAX_BADGE_COUNT = 99;

export const TABS = [
  { name: 'index', label: 'Today', icon: 'sunny' },
  { name: 'train', label: 'Train', icon: 'barbell' },
  { name: 'progress', label: 'Progress', icon: 'trending-up' },
  { name: 'fuel', label: 'Fuel', icon: 'restaurant' },
  { name: 'chat', label: 'Chat', icon: 'chatbubbles' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadCount = useAppSelector(selectUnreadCount);
  const activeName = state.routes[state.index]?.name;

  return (
    <Row
      role="tablist"
      aria-label="Main"
      gap="none"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, label, icon }) => {
        const isActive = name === activeName;
        const color = isActive ? 'accent' : 'muted';
        const badgeCount = name === 'chat' ? unreadCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="smallStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            {badgeCount > 0 ? (
              <View style={styles.badge}>
                <Text
                  variant="smallStrong"
                  color="onAccent"
                  align="center"
                  allowFontScaling={false}
                >
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Text>
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
