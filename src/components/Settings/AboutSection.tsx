import { useNavigation } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../ListRow';
import { SettingsSection } from './SettingsSection';

const DOCUMENT_LINKS = [
  { routeName: 'Privacy', icon: ShieldCheck, titleKey: 'about.privacy.title' },
  { routeName: 'Terms', icon: FileText, titleKey: 'about.terms.title' },
  { routeName: 'ContentProvenance', icon: BookOpenText, titleKey: 'about.content.title' },
  { routeName: 'Licenses', icon: Scale, titleKey: 'about.licenses.title' },
] as const;

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('about.title')}>
      {DOCUMENT_LINKS.map(({ routeName, icon, titleKey }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      <ListRow icon={Info} title={t('about.version')} value={version} />
    </SettingsSection>
  );
}
