import type { Tour } from './tour';

export const PRACTICE_TOURS: Tour[] = [];
