import {
  ContentProvenanceScreen,
  PrivacyScreen,
  TermsScreen,
} from '../screens/settings/DocumentScreens';
import { ExamDateScreen } from '../screens/settings/ExamDateScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PreferredSubjectsScreen } from '../screens/settings/PreferredSubjectsScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

export const SETTINGS_TABS = { Settings: SettingsScreen };

export const SETTINGS_SCREENS = {
  Profile: ProfileScreen,
  ExamDate: ExamDateScreen,
  PreferredSubjects: PreferredSubjectsScreen,
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
  ContentProvenance: ContentProvenanceScreen,
  Licenses: LicensesScreen,
};
