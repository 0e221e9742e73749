import type { format as source } from '../en/format';
import type { Translation } from '../types';

export const format: Translation<typeof source> = {
  range: '{{start}} – {{end}}',
  compactRange: '{{start}}–{{end}}',
  hours: '{{hours}} Std.',
  minutes: '{{minutes}} Min.',
  hoursAndMinutes: '{{hours}}\u00a0Std. {{minutes}}\u00a0Min.',
  score: '{{my}}:{{their}}',
  record: '{{wins}}:{{losses}}',
  percent: '{{percent}} %',
  labeledValue: '{{label}}: {{value}}',
  listSeparator: ', ',
  year: '{{year}}',
};
