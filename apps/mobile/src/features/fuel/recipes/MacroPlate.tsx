import { KCAL_PER_GRAM, calculateKcal } from '@muster/core/fuel/macros';
import type { Recipe } from '@muster/core/fuel/recipe';
import { sumBy } from '@muster/core/lib/math';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radii, tones } from '../../../components/theme';
import { Icon } from '../../../components/ui/Icon';
import { NUTRIENTS } from '../nutrients';
import { RECIPE_CATEGORIES } from './categories';

const PLATE_SIZE = 124;
const RIM_RADIUS = 41;
const RIM_LENGTH = 2 * Math.PI * RIM_RADIUS;
const ARC_GAP = 9;

function listRimArcs(recipe: Recipe) {
  const totalKcal = Math.max(calculateKcal(recipe), 1);
  const arcs = NUTRIENTS.map(({ key, color }) => ({
    color,
    length: (RIM_LENGTH * recipe[key] * KCAL_PER_GRAM[key]) / totalKcal,
  }));
  return arcs.map((arc, index) => ({
    ...arc,
    offset: sumBy(arcs.slice(0, index), ({ length }) => length),
  }));
}

/** A plate with the icon of the recipe's category. Its rim shows each macro's share of the calories. */
export function MacroPlate({ recipe }: { recipe: Recipe }) {
  const { icon, tone } = RECIPE_CATEGORIES[recipe.category];
  return (
    <View style={styles.plate}>
      <Svg
        width={PLATE_SIZE}
        height={PLATE_SIZE}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}
      >
        {listRimArcs(recipe).map(({ color, length, offset }) => (
          <Circle
            key={color}
            r={RIM_RADIUS}
            fill="none"
            stroke={colors[color]}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray={[Math.max(length - ARC_GAP, 0), RIM_LENGTH]}
            strokeDashoffset={-offset}
          />
        ))}
      </Svg>
      <Icon name={icon} size={52} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: PLATE_SIZE,
    height: PLATE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
