import type { backup as source } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof source> = {};
