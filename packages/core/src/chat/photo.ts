import { BYTES_PER_MEGABYTE } from '../api/endpoint';

export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MEGABYTE;
/** The phone and the server both scale a photo down to this length on its longer edge. */
export const MAX_PHOTO_EDGE_PX = 1600;
