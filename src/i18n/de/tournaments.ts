import type { tournaments as source } from '../en/tournaments';
import type { Translation } from '../types';

export const tournaments: Translation<typeof source> = {};
