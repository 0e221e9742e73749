import { Appearance } from 'react-native';

export function setSystemColorScheme(colorScheme: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
}
