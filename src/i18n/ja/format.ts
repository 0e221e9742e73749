import type { format as source } from '../en/format';
import type { TranslationWithoutSingular } from '../types';

export const format: TranslationWithoutSingular<typeof source> = {
  range: '{{start}}〜{{end}}',
  compactRange: '{{start}}〜{{end}}',
  hours: '{{hours}}時間',
  minutes: '{{minutes}}分',
  hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  score: '{{my}}–{{their}}',
  record: '{{wins}}勝{{losses}}敗',
  percent: '{{percent}}%',
  labeledValue: '{{label}}：{{value}}',
  listSeparator: '、',
  year: '{{year}}年',
};
