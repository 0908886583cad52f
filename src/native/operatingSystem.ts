import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../domain/catalog';
import type { OperatingSystem } from '../types/device';

export const operatingSystem: OperatingSystem = {
  getPreferredLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  copyText: text => Clipboard.setString(text),
};
