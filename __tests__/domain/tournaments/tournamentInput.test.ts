import { getEndForNewStart } from '@/domain/tournaments/tournamentInput';

import { TODAY } from '../../support/records';

describe('getEndForNewStart', () => {
  const weekend = { start: '2027-01-09', end: '2027-01-10' };

  test('keeps a one-day tournament one day long', () => {
    expect(getEndForNewStart({ start: TODAY, end: TODAY }, '2027-01-02')).toBe('2027-01-02');
  });

  test('keeps the length when the start passes the end', () => {
    expect(getEndForNewStart(weekend, '2027-01-16')).toBe('2027-01-17');
  });

  test('keeps the end of a longer tournament that starts earlier', () => {
    expect(getEndForNewStart(weekend, '2027-01-08')).toBe('2027-01-10');
  });
});
