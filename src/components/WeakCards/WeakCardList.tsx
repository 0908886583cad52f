import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupWeakCards, type WeakCard, type WeakCardGroup } from '../../domain/weakCards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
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
}

function createListItems(cards: WeakCard[]): ListItem[] {
  return groupWeakCards(cards).flatMap(group => group.cards.map(card => ({ card, group })));
}

/** Each row draws its own part of the subject's card, so that a long subject is virtualized. */
export function WeakCardList({ cards, onStartQuiz }: WeakCardListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const items = useMemo(() => createListItems(cards), [cards]);

  function renderItem({ item: { card, group } }: { item: ListItem }): ReactElement {
    const isFirst = card === group.cards[0];
    const isLast = card === group.cards.at(-1);
    return (
      <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
        {isFirst && (
          <WeakSubjectHeader group={group} onStartQuiz={() => onStartQuiz(group.cards)} />
        )}
        <Divider />
        <WeakCardRow card={card} />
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
          <AppText variant="bodySmall" color="textMuted" align="center" style={styles.rule}>
            {t('weakCards.clearingRule')}
          </AppText>
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { gap: SPACING.stackGap, marginBottom: SPACING.stackGap },
  rule: { paddingHorizontal: 32 },
  item: {
    paddingHorizontal: SPACING.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    marginBottom: SPACING.stackGap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
