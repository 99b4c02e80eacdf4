import { StyleSheet } from 'react-native';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

interface HeadlineFigureProps {
  value: string;
  title: string;
  subtitle: string;
}

/** The main figure of a section, beside what it means in words. */
export function HeadlineFigure({ value, title, subtitle }: HeadlineFigureProps) {
  return (
    <Row accessible gap="md">
      <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.value}>
        {value}
      </Text>
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });
