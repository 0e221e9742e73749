import type { backup as source } from '../en/backup';
import type { TranslationWithoutSingular } from '../types';

export const backup: TranslationWithoutSingular<typeof source> = {};
