import type { Tour } from './tour';

export const GOAL_TOURS: Tour[] = [];
