import { deleteRecords, saveRecords, type SaveThunk } from '../../../sync/writes';

export function setFavorite(recipeId: string, isFavorite: boolean): SaveThunk {
  return isFavorite
    ? saveRecords('favorites', [{ recipeId }])
    : deleteRecords('favorites', [recipeId]);
}
