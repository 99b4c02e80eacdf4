import { clamp } from '@muster/core/lib/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../../components/theme';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';

const PHOTO_WIDTH_PX = 240;
const MIN_PHOTO_ASPECT_RATIO = 0.75;
const MAX_PHOTO_ASPECT_RATIO = 2;

interface BubbleProps {
  isOwn: boolean;
  hasPhoto: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function Bubble({ isOwn, hasPhoto, isHighlighted, children }: BubbleProps) {
  return (
    <View
      testID={isHighlighted ? 'highlighted-message' : undefined}
      style={[
        styles.bubble,
        isOwn && styles.own,
        hasPhoto && styles.withPhoto,
        isHighlighted && styles.highlighted,
      ]}
    >
      {children}
    </View>
  );
}

/** Reserves the photo's height before it loads, and crops a very tall or wide one. */
export function BubblePhoto({
  aspectRatio,
  children,
}: {
  aspectRatio: number;
  children: ReactNode;
}) {
  const clampedRatio = clamp(aspectRatio, MIN_PHOTO_ASPECT_RATIO, MAX_PHOTO_ASPECT_RATIO);
  return <View style={[styles.photo, { aspectRatio: clampedRatio }]}>{children}</View>;
}

interface BubbleTextProps {
  text: string;
  /** The time or the delivery status. It shares the last line if there is room. */
  status: string;
  isPinned?: boolean;
}

export function BubbleText({ text, status, isPinned }: BubbleTextProps) {
  return (
    <Row wrap align="flex-end" style={styles.textRow}>
      {text ? <Text style={styles.text}>{text}</Text> : null}
      <Row gap="xs" style={styles.status}>
        {isPinned ? <Icon name="pin" size={13} color="accent" /> : null}
        <Text variant="small" color="muted">
          {status}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderColor: tones.accent.backgroundColor,
    backgroundColor: tones.accent.backgroundColor,
  },
  withPhoto: { width: PHOTO_WIDTH_PX },
  highlighted: { borderColor: colors.amber, backgroundColor: tones.amber.backgroundColor },
  photo: { width: '100%', backgroundColor: colors.raised },
  textRow: { rowGap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  text: { maxWidth: '100%', fontSize: 16, lineHeight: 22 },
  status: { marginLeft: 'auto' },
});
