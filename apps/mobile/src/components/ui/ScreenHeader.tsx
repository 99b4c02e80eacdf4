import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** A longer title is set smaller, so that two lines hold it on a narrow phone. */
const MAX_LARGE_TITLE_LENGTH = 20;

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: ReactNode;
  /** Shows a back button. Most screens pass `goBack`. */
  onBack?: () => void;
  /** An icon button in place of the back button. */
  leading?: ReactNode;
  action?: ReactNode;
  /** Keeps the title to one small line, for a screen that is mostly used with the keyboard open. */
  isCompact?: boolean;
}

export function ScreenHeader({
  title,
  eyebrow,
  onBack,
  leading,
  action,
  isCompact,
}: ScreenHeaderProps) {
  const isTitleSmall = isCompact || title.length > MAX_LARGE_TITLE_LENGTH;
  const leadingControl = onBack ? (
    <IconButton icon="chevron-back" label="Back" onPress={onBack} />
  ) : (
    leading
  );
  return (
    <Row gap="xs" style={[styles.header, leadingControl ? styles.withLeadingControl : null]}>
      {leadingControl}
      <Column fill>
        {eyebrow ? (
          <Text variant="label" color="muted">
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={isTitleSmall ? 'heading' : 'title'}
          numberOfLines={isCompact ? 1 : 2}
        >
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  withLeadingControl: { paddingLeft: spacing.xs },
});
