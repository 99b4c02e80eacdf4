import type { Macros } from '@muster/core/fuel/macros';
import { formatNumber } from '@muster/core/units/format';
import { FigureRow } from '../../components/ui/FigureRow';
import { NUTRIENTS } from './nutrients';

export function MacroFigures({ macros }: { macros: Macros }) {
  return (
    <FigureRow
      figures={[
        { label: 'Calories', value: formatNumber(macros.kcal) },
        ...NUTRIENTS.map(({ key, label }) => ({
          label,
          value: formatNumber(macros[key]),
          unit: 'g',
        })),
      ]}
    />
  );
}
