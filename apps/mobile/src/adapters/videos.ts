import type { VideoPorts } from '../ports/videos';

export const videoAdapters: VideoPorts = {};
