import type { Macros } from '@muster/core/fuel/macros';
import type { ReactNode } from 'react';
import { Column } from '../../components/ui/Column';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { NUTRIENTS, type Nutrient } from './nutrients';

interface MacroBarsProps {
  /** The fraction of each target that is reached. */
  progress: Macros;
  renderCaption: (nutrient: Nutrient) => ReactNode;
}

export function MacroBars({ progress, renderCaption }: MacroBarsProps) {
  return (
    <Row align="flex-start">
      {NUTRIENTS.map((nutrient) => (
        <Column key={nutrient.key} fill gap="xs">
          <ProgressBar fraction={progress[nutrient.key]} color={nutrient.color} />
          {renderCaption(nutrient)}
        </Column>
      ))}
    </Row>
  );
}
