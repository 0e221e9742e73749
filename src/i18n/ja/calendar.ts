import type { calendar as source } from '../en/calendar';
import type { TranslationWithoutSingular } from '../types';

export const calendar: TranslationWithoutSingular<typeof source> = {};
