import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { PlaceholderCard } from '../../components/LoadingPlaceholder';
import { NewCardEditor } from '../../components/OwnCards/NewCardEditor';
import { StoredCardEditor } from '../../components/OwnCards/StoredCardEditor';
import { QueryView } from '../../components/QueryView';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { SUBJECT_IDS, type SubjectId } from '../../domain/catalog';
import type { OwnCard } from '../../domain/syncRecord';
import { useOwnCard } from '../../hooks/queries/useOwnCard';
import { useTranslation } from '../../hooks/useTranslation';

type OwnCardEditorScreenProps = StaticScreenProps<{
  /** Omit it to create a card. */
  cardId?: string;
  /** The initial subject of a new card. */
  subjectId?: SubjectId;
}>;

function StoredCardLoader({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation();
  const cardQuery = useOwnCard(cardId);
  // The first loaded version is kept, so that a synced deletion cannot discard typed text.
  const [storedCard, setStoredCard] = useState<OwnCard | null>(null);
  if (storedCard === null && cardQuery.data) {
    setStoredCard(cardQuery.data);
  }

  return storedCard ? (
    <StoredCardEditor cardId={cardId} storedCard={storedCard} />
  ) : (
    <ScreenContainer header={<AppBar title={t('ownCards.editCard')} />}>
      <ScreenScroll>
        <QueryView query={cardQuery} placeholder={<PlaceholderCard bodyHeight={320} />}>
          {() => (
            <StateView
              artwork="empty"
              title={t('ownCards.missingTitle')}
              message={t('ownCards.missingMessage')}
            />
          )}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}

export function OwnCardEditorScreen({ route }: OwnCardEditorScreenProps): ReactElement {
  const { cardId, subjectId = SUBJECT_IDS[0] } = route.params;
  return cardId ? <StoredCardLoader cardId={cardId} /> : <NewCardEditor subjectId={subjectId} />;
}
