import { calculateProgress } from '@muster/core/player/draft-queries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { useAppSelector } from '../../store/hooks';
import { AdjustmentBadge } from '../daily-workout/AdjustmentBadge';
import { selectOpenDraft } from './selectors';

function SetProgressBar() {
  const fraction = useAppSelector((state) => calculateProgress(selectOpenDraft(state)));
  return <ProgressBar color="accent" fraction={fraction} />;
}

/** The progress bar and the adjustment, with the app's status banner as `children`. */
export function ProgressBanner({ children }: { children: ReactNode }) {
  const adjustment = useAppSelector((state) => selectOpenDraft(state).snapshot.adjustment);
  return (
    <>
      <View style={styles.progress}>
        <SetProgressBar />
      </View>
      <Row wrap gap="none">
        {adjustment === 'none' ? null : (
          <View style={styles.adjustment}>
            <AdjustmentBadge adjustment={adjustment} />
          </View>
        )}
        <View style={styles.status}>{children}</View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  adjustment: { paddingLeft: spacing.lg, paddingBottom: spacing.sm, marginRight: -spacing.sm },
  status: { flexShrink: 1 },
});
