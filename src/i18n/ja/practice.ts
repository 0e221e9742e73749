import type { practice as source } from '../en/practice';
import type { TranslationWithoutSingular } from '../types';

export const practice: TranslationWithoutSingular<typeof source> = { title: '練習' };
