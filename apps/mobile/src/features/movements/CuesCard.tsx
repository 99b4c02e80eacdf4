import { StyleSheet } from 'react-native';
import { spacing } from '../../components/theme';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

export function CuesCard({ cues }: { cues: readonly string[] }) {
  return (
    <Card label="Coaching cues">
      <Column role="list" gap="sm">
        {cues.map((cue, index) => (
          <Row key={cue} role="listitem" align="flex-start">
            <Text variant="bodyStrong" color="accent" style={styles.number}>
              {index + 1}
            </Text>
            <Text>{cue}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: spacing.lg, flexShrink: 0 },
});
