import type { Recipe } from '@muster/core/fuel/recipe';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, tones, type ColorName } from '../../../components/theme';
import { Icon } from '../../../components/ui/Icon';
import { usePorts } from '../../../session/context';
import { RECIPE_CATEGORIES } from './categories';
import { MacroPlate } from './MacroPlate';

const CONTOUR_LINES_PATH = [
  'M-240-52C-196-40-150-52-128-90',
  'M-240-24C-176-4-116-30-90-90',
  'M-240 6C-156 34-84-8-50-90',
  'M-240 38C-130 74-40 10-4-90',
  'M240 50C200 36 150 52 134 90',
  'M240 22C180 0 116 30 96 90',
  'M240-8C160-38 84 6 56 90',
  'M240-42C130-78 40-10 10 90',
].join('');
const FORK_PATH = 'M-99-42v22a9 9 0 0 0 18 0v-22M-90-42v84';
const KNIFE_PATH = 'M94 42v-84c-10 8-13 26-13 46h13';

function PlaceSetting({ color }: { color: ColorName }) {
  const line = { fill: 'none', stroke: colors[color] };
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-240 -84 480 168"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path {...line} d={CONTOUR_LINES_PATH} strokeOpacity={0.16} />
      <Path
        {...line}
        d={FORK_PATH + KNIFE_PATH}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface RecipePictureProps {
  recipe: Recipe;
  variant: 'thumbnail' | 'banner';
}

/** The placeholder lies under the image, so it also shows while an image loads or cannot. */
export function RecipePicture({ recipe, variant }: RecipePictureProps) {
  const { apiUrl } = usePorts();
  const { icon, tone } = RECIPE_CATEGORIES[recipe.category];
  const { color, backgroundColor } = tones[tone];
  return (
    <View aria-hidden style={[styles.frame, styles[variant], { backgroundColor }]}>
      {variant === 'banner' ? (
        <>
          <PlaceSetting color={color} />
          <MacroPlate recipe={recipe} />
        </>
      ) : (
        <Icon name={icon} size={26} color={color} />
      )}
      {recipe.imageUrl ? (
        <Image
          accessibilityLabel=""
          source={apiUrl + recipe.imageUrl}
          recyclingKey={recipe.id}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: 60, height: 60, borderRadius: radii.control },
  banner: { height: 168, borderRadius: radii.card },
});
