import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../domain/calendar';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useToday } from '../../store/learnerStore';
import type { CardAttempt } from '../../store/reviewStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { CardActionsButton } from '../CardActions/CardActionsButton';
import { SubjectBadge } from '../SubjectBadge';

interface FlashcardHeaderProps {
  attempt: CardAttempt;
  onCardChange: () => void;
}

export function FlashcardHeader({ attempt, onCardChange }: FlashcardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const { card, cardState, hintsUsed, isRevealed } = attempt;
  const { lastReviewedOn } = cardState;
  return (
    <View style={styles.header}>
      <View style={[layout.spreadRow, layout.fill]}>
        <SubjectBadge subjectId={card.subjectId} />
        {!isRevealed && (
          <AppText variant="footnote" color="textMuted">
            {lastReviewedOn
              ? t('review.lastSeen', {
                  count: Math.max(0, countDaysBetween(lastReviewedOn, today)),
                })
              : t('review.newCard')}
          </AppText>
        )}
        {isRevealed && hintsUsed > 0 && !isShortWindow && (
          <Badge
            tone="accentSubtle"
            icon={Lightbulb}
            label={t('review.hintsUsed', { count: hintsUsed })}
          />
        )}
      </View>
      <View style={styles.actions}>
        <CardActionsButton variant="plain" card={card} onSheetClose={onCardChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  actions: { marginVertical: -9, marginRight: -12 },
});
