import { range } from 'es-toolkit/math';
import { shuffle } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { checkOption, type CardResponse } from '../../domain/cardResponse';
import type { Card } from '../../domain/catalog';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { StatusIcon } from '../StatusIcon';
import { Touchable } from '../Touchable';

interface AnswerOptionsProps {
  card: Card;
  /** Once set, the options are disabled and show the result. */
  response?: CardResponse | null;
  onRespond: (response: CardResponse) => void;
}

/** The order is shuffled on mount, so give each showing of a card its own `key`. */
export function AnswerOptions({
  card,
  response = null,
  onRespond,
}: AnswerOptionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [optionIndexes] = useState(() => shuffle(range(card.options.length)));
  return (
    <View style={styles.list}>
      {optionIndexes.map((optionIndex, displayIndex) => {
        const isCorrect = response !== null && optionIndex === card.correctIndex;
        const isWrong = response?.optionIndex === optionIndex && !isCorrect;
        return (
          <Touchable
            key={optionIndex}
            testID="answer-option"
            disabled={response !== null}
            onPress={() => onRespond(checkOption(card, optionIndex))}
            style={[styles.option, isCorrect && styles.correct, isWrong && styles.wrong]}
          >
            {isCorrect && (
              <StatusIcon
                icon={Check}
                tone="success"
                size={32}
                label={t('question.correctOption')}
              />
            )}
            {isWrong && (
              <StatusIcon icon={X} tone="danger" size={32} label={t('question.wrongOption')} />
            )}
            {!isCorrect && !isWrong && (
              <View aria-hidden style={[layout.center, styles.number]}>
                <AppText variant="label" maxFontSizeMultiplier={1.3}>
                  {displayIndex + 1}
                </AppText>
              </View>
            )}
            <AppText weight="semiBold" style={layout.fill}>
              {card.options[optionIndex]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: SPACING.gridGap },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successSubtle },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerSubtle },
  number: { width: 32, height: 32, borderRadius: 10, backgroundColor: colors.surfaceMuted },
}));
