export const format = {
  range: '{{start}} – {{end}}',
  compactRange: '{{start}}–{{end}}',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  score: '{{my}}–{{their}}',
  record: '{{wins}}–{{losses}}',
  percent: '{{percent}}%',
  labeledValue: '{{label}}: {{value}}',
  listSeparator: ', ',
  year: '{{year}}',
};
