import Play from 'lucide-react-native/icons/play';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PlaceholderList } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { WeakCardList } from '../../components/WeakCards/WeakCardList';
import type { WeakCard } from '../../domain/weakCards';
import { useWeakCards } from '../../hooks/queries/useWeakCards';
import { useOpenChallenge } from '../../hooks/useOpenChallenge';
import { useStartReview } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import { listDailyCardIds } from '../../services/reviewQueue';

const PLACEHOLDER = (
  <>
    <PlaceholderList rowCount={4} />
    <PlaceholderList rowCount={3} />
  </>
);

export function WeakCardsScreen(): ReactElement {
  const { t } = useTranslation();
  const cardsQuery = useWeakCards();
  const startReview = useStartReview();
  const openChallenge = useOpenChallenge();
  const header = <AppBar title={t('weakCards.title')} />;
  const startQuiz = (cards: WeakCard[]): void =>
    startReview({ mode: 'weak', listCardIds: () => cards.map(card => card.id) });

  if (cardsQuery.isSuccess && cardsQuery.data.length > 0) {
    const quizButton = (
      <Button
        icon={Target}
        label={t('weakCards.quizAll', { count: cardsQuery.data.length })}
        onPress={() => startQuiz(cardsQuery.data)}
      />
    );
    return (
      <ScreenContainer header={header} footer={quizButton}>
        <WeakCardList cards={cardsQuery.data} onStartQuiz={startQuiz} />
      </ScreenContainer>
    );
  }

  const emptyActions = (
    <>
      <Button
        isIconFilled
        icon={Play}
        label={t('weakCards.empty.startReview')}
        onPress={() => startReview({ mode: 'review', listCardIds: listDailyCardIds })}
      />
      <Button variant="text" label={t('weakCards.empty.tryChallenge')} onPress={openChallenge} />
    </>
  );
  return (
    <ScreenContainer header={header} footer={cardsQuery.isSuccess && emptyActions}>
      <ScreenScroll>
        <QueryView query={cardsQuery} placeholder={PLACEHOLDER}>
          {() => (
            <StateView
              artwork="empty"
              title={t('weakCards.empty.title')}
              message={t('weakCards.empty.message')}
            />
          )}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
