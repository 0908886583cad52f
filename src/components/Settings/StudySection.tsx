import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { NEW_CARDS_PER_DAY_OPTIONS } from '../../domain/profile';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProfile } from '../../services/profile';
import { useProfile } from '../../store/learnerStore';
import { ListRow } from '../ListRow';
import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';

export function StudySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { examDate, preferredSubjectIds, newCardsPerDay } = useProfile();
  const profileUpdate = useLocalMutation(updateProfile);
  return (
    <SettingsSection title={t('settings.study.title')}>
      <ListRow
        icon={Calendar}
        title={t('settings.study.examDate')}
        value={examDate === null ? t('settings.notSet') : formatDate(examDate, 'yearMonthDay')}
        onPress={() => navigation.navigate('ExamDate')}
      />
      <ListRow
        icon={LibraryBig}
        title={t('settings.study.subjects')}
        value={t('settings.study.subjectCount', { count: preferredSubjectIds.length })}
        onPress={() => navigation.navigate('PreferredSubjects')}
      />
      <OptionRow
        icon={Layers}
        title={t('settings.study.newCards')}
        description={t('settings.study.newCardsDescription')}
        values={NEW_CARDS_PER_DAY_OPTIONS}
        selectedValue={newCardsPerDay}
        formatValue={count => t('settings.study.newCardCount', { count })}
        onChange={count => profileUpdate.mutate({ newCardsPerDay: count })}
      />
      <ListRow
        icon={Download}
        title={t('ownCards.export.title')}
        onPress={() => navigation.navigate('DataExport')}
      />
    </SettingsSection>
  );
}
