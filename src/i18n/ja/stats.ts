import type { stats as source } from '../en/stats';
import type { TranslationWithoutSingular } from '../types';

export const stats: TranslationWithoutSingular<typeof source> = {};
