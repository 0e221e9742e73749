import { toPracticeInput, type PracticeInput } from '@/domain/practice/practiceInput';
import { practiceSchema } from '@/domain/practice/practiceValidation';
import { findValidationCode } from '@/domain/validation';

import { TODAY } from '../../support/records';

function buildOneHourInput(serveMinutes: string, blockMinutes: string): PracticeInput {
  return {
    ...toPracticeInput({ date: TODAY, durationMin: 60 }),
    items: [
      { categoryKey: 'serve', minutesText: serveMinutes },
      { categoryKey: 'block', minutesText: blockMinutes },
    ],
  };
}

test.each([
  ['40', '20', undefined],
  ['40', '21', 'itemMinutesAboveDuration'],
  ['7.5', '', 'itemMinutesInvalid'],
  ['', 'ten', 'itemMinutesInvalid'],
])('item minutes "%s" and "%s" in one hour have the error %s', (first, second, expectedCode) => {
  expect(findValidationCode(practiceSchema, buildOneHourInput(first, second))).toBe(expectedCode);
});

test('full-width item minutes are converted, and blank ones are omitted', () => {
  expect(practiceSchema.validate(buildOneHourInput('２０', ' ')).value.items).toEqual([
    { categoryKey: 'serve', minutes: 20 },
    { categoryKey: 'block' },
  ]);
});
