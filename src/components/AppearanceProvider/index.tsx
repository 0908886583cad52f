import {
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import { TranslationContext } from '../../hooks/useTranslation';
import { createI18n } from '../../i18n';
import type { DeviceSettings } from '../../services/deviceSettings';
import { layout } from '../../theme/layout';
import { AppThemeContext, DARK_THEME, LIGHT_THEME } from '../../theme/theme';
import type { PlatformServices } from '../../types/platformServices';

interface AppearanceProviderProps extends Pick<DeviceSettings, 'theme' | 'language'> {
  platform: PlatformServices;
}

/** Provides the theme and the translations, resolving each `system` preference. */
export function AppearanceProvider({
  platform,
  theme,
  language,
  children,
}: PropsWithChildren<AppearanceProviderProps>): ReactElement {
  const systemTheme = useColorScheme();
  // The system language can change only while the app is in the background.
  const systemLanguage = useSyncExternalStore(
    platform.lifecycle.subscribe,
    platform.operatingSystem.getPreferredLanguage,
  );
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const activeTheme = isDark ? DARK_THEME : LIGHT_THEME;
  const activeLanguage = language === 'system' ? systemLanguage : language;
  const [i18n] = useState(() => createI18n(activeLanguage));
  const translation = useTranslation('translation', { i18n });

  useLayoutEffect(() => {
    if (i18n.language !== activeLanguage) {
      i18n.changeLanguage(activeLanguage);
    }
  }, [i18n, activeLanguage]);

  return (
    <AppThemeContext value={activeTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[layout.fill, { backgroundColor: activeTheme.colors.backgroundBottom }]}>
        <TranslationContext value={translation}>{children}</TranslationContext>
      </View>
    </AppThemeContext>
  );
}
