import type { Feature } from '../../store/types';

export const devicesFeature: Feature = {};
