import type { Tour } from './tour';

export const CALENDAR_TOURS: Tour[] = [];
