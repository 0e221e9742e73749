import type { Tour } from './tour';

export const TOURNAMENT_TOURS: Tour[] = [];
