import type { more as source } from '../en/more';
import type { TranslationWithoutSingular } from '../types';

export const more: TranslationWithoutSingular<typeof source> = {};
