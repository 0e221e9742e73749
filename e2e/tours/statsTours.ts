import type { Tour } from './tour';

export const STATS_TOURS: Tour[] = [];
