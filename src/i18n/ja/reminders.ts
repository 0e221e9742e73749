import type { reminders as source } from '../en/reminders';
import type { TranslationWithoutSingular } from '../types';

export const reminders: TranslationWithoutSingular<typeof source> = {};
