import type { reminders as source } from '../en/reminders';
import type { Translation } from '../types';

export const reminders: Translation<typeof source> = {};
