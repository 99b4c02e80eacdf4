import type { Feature } from '../../store/types';

export const chatFeature: Feature = {};
