import type { goals as source } from '../en/goals';
import type { Translation } from '../types';

export const goals: Translation<typeof source> = {};
