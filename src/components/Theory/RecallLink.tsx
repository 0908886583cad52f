import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useRecallResult } from '../../hooks/queries/useRecallResult';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

export function RecallLink({ theoryId }: { theoryId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const result = useRecallResult(theoryId).data;
  const subtitle = result
    ? `${t('recall.result', { ...result })} · ${formatDate(result.recalledOn, 'monthDay')}`
    : t('recall.description');
  return (
    <ListCard>
      <ListRow
        icon={ListChecks}
        tone="accentSubtle"
        title={t('recall.title')}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Recall', { theoryIds: [theoryId] })}
      />
    </ListCard>
  );
}
