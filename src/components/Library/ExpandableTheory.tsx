import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheoryCards } from '../../hooks/queries/useTheoryCards';
import { useTranslation } from '../../hooks/useTranslation';
import type { TheoryProgress } from '../../services/library';
import { createStyleHook } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { PlaceholderBlock } from '../LoadingPlaceholder';
import { QueryView } from '../QueryView';
import { CardRow } from './CardRow';
import { TheoryRow } from './TheoryRow';

const PREVIEW_CARD_COUNT = 3;

function CardPreview({ theory }: { theory: TheoryProgress }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardsQuery = useTheoryCards(theory.id);
  return (
    <View style={styles.preview}>
      <QueryView query={cardsQuery} placeholder={<PlaceholderBlock height={180} />}>
        {({ cards }) =>
          sortBy(cards, [card => (card.status === 'due' ? 0 : 1)])
            .slice(0, PREVIEW_CARD_COUNT)
            .map(card => (
              <Fragment key={card.id}>
                <CardRow card={card} />
                <Divider />
              </Fragment>
            ))
        }
      </QueryView>
      <ListRow
        title={t('library.openTheory', { count: theory.cardCount })}
        onPress={() => navigation.navigate('Theory', { theoryId: theory.id, source: 'library' })}
      />
    </View>
  );
}

interface ExpandableTheoryProps {
  theory: TheoryProgress;
  isExpanded: boolean;
  onToggle: (theoryId: string) => void;
}

function TheoryWithPreview({ theory, isExpanded, onToggle }: ExpandableTheoryProps): ReactElement {
  return (
    <>
      <TheoryRow theory={theory} isExpanded={isExpanded} onPress={() => onToggle(theory.id)} />
      {isExpanded && <CardPreview theory={theory} />}
    </>
  );
}

export const ExpandableTheory = memo(TheoryWithPreview);

const useStyles = createStyleHook(({ colors }) => ({
  preview: {
    marginBottom: 14,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
