import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export function NumberedList({ items }: { items: readonly string[] }) {
  return (
    <Column role="list" gap="md">
      {items.map((item, index) => (
        <Row key={index} accessible role="listitem" align="flex-start">
          <Text variant="bodyStrong" color="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ number: { minWidth: spacing.lg, flexShrink: 0 } });
