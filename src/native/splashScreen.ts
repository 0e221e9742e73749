import * as SplashScreen from 'expo-splash-screen';

/** By default the splash screen hides at the first render, before the journal has loaded. */
export function keepSplashScreenVisible(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplashScreen(): void {
  SplashScreen.hide();
}
