import type { ReactElement } from 'react';
import { useTheoryCards } from '../../hooks/queries/useTheoryCards';
import { useTranslation } from '../../hooks/useTranslation';
import { CardRow } from '../Library/CardRow';
import { ListCard } from '../ListCard';
import { PlaceholderList } from '../LoadingPlaceholder';
import { QueryView } from '../QueryView';
import { SectionHeader } from '../SectionHeader';

export function TheoryCardList({ theoryId }: { theoryId: string }): ReactElement {
  const { t } = useTranslation();
  const cardsQuery = useTheoryCards(theoryId);
  return (
    <QueryView query={cardsQuery} placeholder={<PlaceholderList rowCount={4} />}>
      {({ cards, cardCount, masteredCount }) =>
        cardCount > 0 && (
          <>
            <SectionHeader
              title={t('theory.cards')}
              detail={t('library.cardsMastered', { masteredCount, count: cardCount })}
            />
            <ListCard>
              {cards.map(card => (
                <CardRow key={card.id} card={card} />
              ))}
            </ListCard>
          </>
        )
      }
    </QueryView>
  );
}
