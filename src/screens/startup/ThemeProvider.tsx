import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/services/ServicesContext';
import { useSetting } from '@/stores/hooks';
import { DARK_THEME, LIGHT_THEME } from '@/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const colorScheme = useSetting('colorScheme');
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    services.setSystemColorScheme(colorScheme);
  }, [services, colorScheme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
