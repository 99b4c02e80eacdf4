export interface VideoPorts {}
