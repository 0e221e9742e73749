import type { sync as source } from '../en/sync';
import type { TranslationWithoutSingular } from '../types';

export const sync: TranslationWithoutSingular<typeof source> = {};
