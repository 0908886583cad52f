import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { CARD_SIDES, findSideProblem, MAX_SIDE_LENGTH, type CardSide } from '../../domain/ownCard';
import type { OwnCardForm } from '../../hooks/useOwnCardForm';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../AppText';
import { ScreenScroll } from '../Screen';
import { SurfaceCard } from '../SurfaceCard';
import { TextField } from '../TextField';
import { SubjectField } from './SubjectField';

export function OwnCardFields({ form }: { form: OwnCardForm }): ReactElement {
  const { t } = useTranslation();
  const backInputRef = useRef<TextInput>(null);
  const scrollRef = useScrollToEnd(0, backInputRef);
  const getErrorMessage = (side: CardSide): string | null => {
    const problem = form.areErrorsShown ? findSideProblem(form.card[side]) : null;
    return problem && t(`ownCards.problems.${side}.${problem}`, { limit: MAX_SIDE_LENGTH });
  };
  return (
    <ScreenScroll key={form.resetCount} ref={scrollRef}>
      <SubjectField
        selectedId={form.card.subjectId}
        onChange={subjectId => form.updateCard({ subjectId })}
      />
      <SurfaceCard>
        {CARD_SIDES.map(side => (
          <TextField
            key={side}
            ref={side === 'back' ? backInputRef : undefined}
            multiline
            autoFocus={side === 'front' && form.resetCount > 0}
            label={t(`ownCards.sides.${side}`)}
            placeholder={t(`ownCards.placeholders.${side}`)}
            defaultValue={form.initialCard[side]}
            errorMessage={getErrorMessage(side)}
            onChangeText={text => form.updateCard({ [side]: text })}
          />
        ))}
      </SurfaceCard>
      <AppText variant="footnote" color="textMuted" align="center">
        {t('ownCards.privacy')}
      </AppText>
    </ScreenScroll>
  );
}
