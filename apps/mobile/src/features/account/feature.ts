import type { Feature } from '../../store/types';

export const accountFeature: Feature = {};
