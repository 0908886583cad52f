import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupWeakCards, type WeakCard, type WeakCardGroup } from '../../domain/weakCards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { ListSegment } from '../Library/ListSegment';
import { OfflineBanner } from '../OfflineBanner';
import { ScreenList } from '../Screen';
import { WeakCardRow } from './WeakCardRow';
import { WeakSubjectHeader } from './WeakSubjectHeader';

interface WeakCardListProps {
  cards: WeakCard[];
  onStartQuiz: (cards: WeakCard[]) => void;
}

interface ListItem {
  card: WeakCard;
  group: WeakCardGroup;
  /** Index into `group.cards`. */
  index: number;
}

function createListItems(cards: WeakCard[]): ListItem[] {
  return groupWeakCards(cards).flatMap(group =>
    group.cards.map((card, index) => ({ card, group, index })),
  );
}

/** Each row draws its own part of the subject's card, so that a long subject is virtualized. */
export function WeakCardList({ cards, onStartQuiz }: WeakCardListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const items = useMemo(() => createListItems(cards), [cards]);

  function renderItem({ item: { card, group, index } }: { item: ListItem }): ReactElement {
    const cardCount = group.cards.length;
    return (
      <View style={index === cardCount - 1 && styles.lastItem}>
        <ListSegment index={index} itemCount={cardCount}>
          {index === 0 && (
            <>
              <WeakSubjectHeader group={group} onStartQuiz={() => onStartQuiz(group.cards)} />
              <Divider />
            </>
          )}
          <WeakCardRow card={card} />
        </ListSegment>
      </View>
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={item => item.card.id}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && <OfflineBanner message={t('home.offlineMessage')} />}
          <AppText variant="bodySmall" color="textMuted" align="center">
            {t('weakCards.clearingRule')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.stackGap, marginBottom: SPACING.stackGap },
  lastItem: { marginBottom: SPACING.stackGap },
});
