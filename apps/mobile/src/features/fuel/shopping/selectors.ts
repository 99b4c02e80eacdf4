import { createRecordsSelector } from '../../../sync/selectors';

export const selectShoppingItems = createRecordsSelector('shoppingItems');
