import type { goals as source } from '../en/goals';
import type { TranslationWithoutSingular } from '../types';

export const goals: TranslationWithoutSingular<typeof source> = {};
