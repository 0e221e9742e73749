import type { format as source } from '../en/format';
import type { Translation } from '../types';

export const format: Translation<typeof source> = {
  range: '{{start}} – {{end}}',
  compactRange: '{{start}}–{{end}}',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  score: '{{my}}–{{their}}',
  record: '{{wins}}–{{losses}}',
  percent: '{{percent}} %',
  labeledValue: '{{label}} : {{value}}',
  listSeparator: ', ',
  year: '{{year}}',
};
