import type { more as source } from '../en/more';
import type { Translation } from '../types';

export const more: Translation<typeof source> = {};
