import type { Feature } from '../../store/types';

export const fuelFeature: Feature = {};
