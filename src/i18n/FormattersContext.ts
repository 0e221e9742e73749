import { createRequiredContext } from '@/services/createRequiredContext';

import type { DateFormatters } from './dateFormatters';
import type { NumberFormatters } from './numberFormatters';

export type Formatters = DateFormatters & NumberFormatters;

export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');
