import { createRecordsSelector } from '../../../sync/selectors';

export const selectPlanEntries = createRecordsSelector('mealPlanEntries');
