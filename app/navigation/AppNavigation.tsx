import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { FONT_ASSETS } from '../config/fontAssets';
import { darkColors, useColors, type Colors } from '../config/theme';
import { useStores } from '../context/StoresContext';
import { AppLifecycle } from './AppLifecycle';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme(colors: Colors): Theme {
  const { background, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: {
      background,
      text,
      border,
      card: background,
      primary: colors.accentText,
      notification: colors.danger,
    },
  };
}

/** Shows the first screen once the fonts, the language and the account are loaded. */
export function AppNavigation() {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const { account, language } = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLanguageLoaded = useStore(language.override, (state) => state.isLoaded);
  const isAccountLoaded = useStore(account, (state) => state.status !== 'loading');

  useEffect(() => account.getState().start(), [account]);

  if (fontError) throw fontError;
  if (!areFontsLoaded || !isLanguageLoaded || !isAccountLoaded) return null;
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <RootNavigator />
      <AppLifecycle />
    </NavigationContainer>
  );
}
