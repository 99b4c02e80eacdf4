import { StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';

export function MethodCard({ steps }: { steps: readonly string[] }) {
  return (
    <Card label="Method">
      {steps.map((step, index) => (
        <Row key={index} accessible align="flex-start">
          <Text variant="bodyStrong" color="accent" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: spacing.lg, flexShrink: 0 } });
