import {
  ContentProvenanceScreen,
  PrivacyScreen,
  TermsScreen,
} from '../screens/settings/DocumentScreens';
import { ExamDateScreen } from '../screens/settings/ExamDateScreen';
import { PreferredSubjectsScreen } from '../screens/settings/PreferredSubjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

export const SETTINGS_TABS = { Settings: SettingsScreen };

export const SETTINGS_SCREENS = {
  ExamDate: ExamDateScreen,
  PreferredSubjects: PreferredSubjectsScreen,
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
  ContentProvenance: ContentProvenanceScreen,
};
