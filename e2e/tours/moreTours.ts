import type { Tour } from './tour';

export const MORE_TOURS: Tour[] = [];
