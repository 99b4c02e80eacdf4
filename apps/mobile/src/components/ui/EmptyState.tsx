import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Card>
      <Column align="center" gap="sm" style={styles.body}>
        <Icon name={icon} size={32} color="muted" />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ body: { paddingVertical: spacing.md } });
