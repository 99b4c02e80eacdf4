import type { Meal } from '@muster/core/fuel/meal-log';
import type { ComponentProps } from 'react';
import type { RecordSheet } from '../../../components/ui/RecordSheet';

export interface MealSheetProps extends Pick<
  ComponentProps<typeof RecordSheet>,
  'deletion' | 'onClose'
> {
  onSave: (meal: Meal) => Promise<void>;
}
