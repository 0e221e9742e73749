import type { sync as source } from '../en/sync';
import type { Translation } from '../types';

export const sync: Translation<typeof source> = {};
