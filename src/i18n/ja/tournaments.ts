import type { tournaments as source } from '../en/tournaments';
import type { TranslationWithoutSingular } from '../types';

export const tournaments: TranslationWithoutSingular<typeof source> = {};
