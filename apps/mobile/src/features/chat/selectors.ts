import type { RootState } from '../../store/types';

export const selectUnreadCount = (_state: RootState): number => 0;
