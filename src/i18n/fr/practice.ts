import type { practice as source } from '../en/practice';
import type { Translation } from '../types';

export const practice: Translation<typeof source> = { title: 'Entraînement' };
