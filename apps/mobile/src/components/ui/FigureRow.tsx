import { Column } from './Column';
import { Figure, type FigureProps } from './Figure';
import { Row } from './Row';
import { Text } from './Text';

/** Two or three captioned figures side by side. */
export function FigureRow({ figures }: { figures: (FigureProps & { label: string })[] }) {
  return (
    <Row align="flex-start">
      {figures.map(({ label, ...figure }) => (
        <Column key={label} fill accessible>
          <Figure {...figure} />
          <Text variant="small" color="muted">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
