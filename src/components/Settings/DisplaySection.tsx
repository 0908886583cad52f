import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useSetting } from '../../hooks/useSetting';
import { useTranslation } from '../../hooks/useTranslation';
import type { DeviceSettings } from '../../services/deviceSettings';
import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = ['system', 'ko', 'en'] as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = useSetting('theme');
  const selectedLanguage = useSetting('language');
  const settingsUpdate = useLocalMutation(({ settings }, changes: Partial<DeviceSettings>) =>
    settings.updateSettings(changes),
  );
  return (
    <SettingsSection title={t('settings.display.title')}>
      <OptionRow
        icon={SunMoon}
        title={t('settings.display.theme')}
        values={THEME_OPTIONS}
        selectedValue={selectedTheme}
        formatValue={theme => t(`settings.display.options.${theme}`)}
        onChange={theme => settingsUpdate.mutate({ theme })}
      />
      <OptionRow
        icon={Languages}
        title={t('settings.display.language')}
        values={LANGUAGE_OPTIONS}
        selectedValue={selectedLanguage}
        formatValue={language => t(`settings.display.options.${language}`)}
        onChange={language => settingsUpdate.mutate({ language })}
      />
    </SettingsSection>
  );
}
