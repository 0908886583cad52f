import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChallengeAnswer } from '../../domain/challenge';
import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../AppText';
import { SelectionMark } from '../SelectionMark';
import { StatusIcon } from '../StatusIcon';
import { Touchable } from '../Touchable';
import { AnswerBadges } from './AnswerBadges';

interface MistakeRowProps {
  mistake: ChallengeAnswer;
  isSelected: boolean;
  /** True once "Add to weak" has stored this mistake. */
  isAdded: boolean;
  onToggle: () => void;
}

export function MistakeRow({
  mistake: { card, response, hintsUsed },
  isSelected,
  isAdded,
  onToggle,
}: MistakeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected || isAdded}
      disabled={isAdded}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label">{card.prompt}</AppText>
        <AnswerBadges card={card} response={response} hintsUsed={hintsUsed} />
        <AppText variant="bodySmall" color="textMuted">
          {card.explanation}
        </AppText>
        {isAdded && (
          <AppText variant="footnote" weight="bold" color="textOnAccentSubtle">
            {t('challenge.result.added')}
          </AppText>
        )}
      </View>
      {isAdded ? (
        <StatusIcon icon={Target} tone="accentSubtle" size={22} />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 16 },
  text: { flex: 1, gap: 8 },
});
