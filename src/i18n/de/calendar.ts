import type { calendar as source } from '../en/calendar';
import type { Translation } from '../types';

export const calendar: Translation<typeof source> = {};
