import type { Tour } from './tour';

export const PLAYER_TOURS: Tour[] = [];
