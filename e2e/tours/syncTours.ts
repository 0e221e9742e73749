import type { Tour } from './tour';

export const SYNC_TOURS: Tour[] = [];
