import type { Feature } from '../../store/types';

export const movementsFeature: Feature = {};
