import type { Feature } from '../../store/types';
import { notificationSliceDefinition } from './notification-slice';

export const accountFeature: Feature = { slices: [notificationSliceDefinition] };
