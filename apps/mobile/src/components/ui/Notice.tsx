import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { radii, spacing, tones, type Tone } from '../theme';
import { Column } from './Column';
import { Text } from './Text';

interface NoticeProps {
  /** Nothing is rendered without one. */
  message: string | null | undefined;
  title?: string;
  /** A `red` notice is announced by screen readers when it appears. */
  tone?: Tone;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'neutral', children }: NoticeProps) {
  useAnnouncement(tone === 'red' ? message : null);
  if (!message) return null;
  const { color, backgroundColor } = tones[tone];
  return (
    <Column
      role={tone === 'red' ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, { backgroundColor }]}
    >
      <Column>
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text>{message}</Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radii.control } });
