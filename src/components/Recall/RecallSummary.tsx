import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { StateView } from '../StateView';
import { TapGuard } from '../TapGuard';
import type { CompletedRecall } from './RecallExercise';

export function RecallSummary({ recalls }: { recalls: CompletedRecall[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = {
    recalledCount: sumBy(recalls, recall => recall.recalledCount),
    keyPointCount: sumBy(recalls, recall => recall.keyPointCount),
  };
  return (
    <ScreenContainer
      header={<AppBar title={t('recall.title')} onClose={navigation.goBack} />}
      footer={
        <TapGuard>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </TapGuard>
      }
    >
      <ScreenScroll>
        {recalls.length === 0 ? (
          <StateView
            artwork="empty"
            title={t('recall.skippedTitle')}
            message={t('recall.skippedMessage')}
          />
        ) : (
          <StateView
            artwork="done"
            title={t('recall.result', totals)}
            message={t('recall.summaryMessage')}
          />
        )}
        {recalls.length > 1 && (
          <ListCard>
            {recalls.map(({ theoryId, title, recalledCount, keyPointCount }) => (
              <ListRow
                key={theoryId}
                title={title}
                value={`${recalledCount}/${keyPointCount}`}
                onPress={() => navigation.navigate('Theory', { theoryId, source: 'library' })}
              />
            ))}
          </ListCard>
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
