import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadingStateProps {
  /** Replaces the spinner once loading has failed. */
  errorMessage?: string | null;
  onRetry?: () => void;
}

export function LoadingState({ errorMessage, onRetry }: LoadingStateProps) {
  if (!errorMessage) {
    return <ActivityIndicator aria-label="Loading" color={colors.muted} style={styles.spinner} />;
  }
  return (
    <EmptyState icon="cloud-offline-outline" title="Could not load this" message={errorMessage}>
      {onRetry ? <Button label="Try again" onPress={onRetry} /> : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xl } });
