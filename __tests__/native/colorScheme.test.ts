import { Appearance } from 'react-native';

import { setSystemColorScheme } from '@/native/colorScheme';

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('passes the %s setting to the system as %s', (setting, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  setSystemColorScheme(setting);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
