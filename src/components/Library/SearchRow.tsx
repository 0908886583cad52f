import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardScope, LibraryCard } from '../../domain/library';
import { useTranslation } from '../../hooks/useTranslation';
import type { TheoryProgress } from '../../services/library';
import type { SearchResult } from '../../services/librarySearch';
import { SPACING } from '../../theme/tokens';
import { SectionHeader } from '../SectionHeader';
import { CardRow } from './CardRow';
import { ListSegment } from './ListSegment';
import { TheoryRow } from './TheoryRow';

/** A theory or a card, with its position among the matches of its kind. */
export interface SearchItem {
  match: TheoryProgress | LibraryCard;
  matchIndex: number;
  matchCount: number;
  scope: CardScope;
}

export function listSearchItems({ theories, cards, cardCount, scope }: SearchResult): SearchItem[] {
  const createItems = (matches: SearchItem['match'][], matchCount: number): SearchItem[] =>
    matches.map((match, matchIndex) => ({ match, matchIndex, matchCount, scope }));
  return [...createItems(theories, theories.length), ...createItems(cards, cardCount)];
}

/** A filter alone hides the answers, because its list precedes a review of the same cards. */
function getCardSubtitle(
  card: LibraryCard,
  { filter, searchTerms = [] }: CardScope,
): string | null {
  if (filter === 'noted') {
    return card.note;
  }
  return filter === 'own' || searchTerms.length > 0 ? card.answer : null;
}

interface SearchRowProps {
  item: SearchItem;
  index: number;
}

function MatchCountHeader({ item: { match, matchCount }, index }: SearchRowProps): ReactElement {
  const { t } = useTranslation();
  const titleKey = 'title' in match ? 'library.theoryCount' : 'library.cardCount';
  return (
    <View style={[styles.header, index > 0 && styles.secondHeader]}>
      <SectionHeader title={t(titleKey, { count: matchCount })} />
    </View>
  );
}

export const SearchRow = memo(function SearchRowView({
  item,
  index,
}: SearchRowProps): ReactElement {
  const navigation = useNavigation();
  const { match, matchIndex, matchCount, scope } = item;
  return (
    <>
      {matchIndex === 0 && <MatchCountHeader item={item} index={index} />}
      <ListSegment index={matchIndex} itemCount={matchCount}>
        {'title' in match ? (
          <TheoryRow
            theory={match}
            onPress={() => navigation.navigate('Theory', { theoryId: match.id, source: 'library' })}
          />
        ) : (
          <CardRow card={match} subtitle={getCardSubtitle(match, scope)} />
        )}
      </ListSegment>
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.stackGap },
  secondHeader: { paddingTop: SPACING.stackGap },
});
