import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';
import type { Material } from '../scene/solid';

/** A frame is square: the stage above the cue panel. Sizes are in pixels. */
export const FRAME_SIZE = 720;
export const STAGE_HEIGHT = 616;
export const TEXT_MARGIN = 28;

export const COLORS = {
  background: '#0a0a0a',
  floor: '#18181b',
  floorMark: '#34343a',
  text: '#fafafa',
  muted: '#a1a1aa',
  accent: '#f4743b',
};

export type Rgb = readonly [red: number, green: number, blue: number];

export const MATERIAL_COLORS: Record<Material, Rgb> = {
  skin: [226, 226, 231],
  hair: [74, 74, 82],
  shirt: [134, 139, 152],
  shorts: [80, 82, 95],
  shoe: [122, 124, 136],
  accent: [244, 116, 59],
  darkAccent: [166, 76, 36],
  steel: [190, 190, 198],
  structure: [66, 66, 74],
};

const require = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'),
  'Barlow',
);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf'),
  'BarlowCondensed',
);

export const FONTS = {
  title: '34px BarlowCondensed',
  label: '24px BarlowCondensed',
  cue: '24px Barlow',
};
