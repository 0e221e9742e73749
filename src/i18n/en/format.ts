export const format = {
  range: '{{start}} – {{end}}',
  compactRange: '{{start}}–{{end}}',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  score: '{{my}}–{{their}}',
  record: '{{wins}}–{{losses}}',
  percent: '{{percent}}%',
  labeledValue: '{{label}}: {{value}}',
  listSeparator: ', ',
  year: '{{year}}',
};
