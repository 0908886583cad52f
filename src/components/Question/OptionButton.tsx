import { shuffle } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { checkOption, type CardResponse } from '../../domain/cardResponse';
import type { Card } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyleHook } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { StatusIcon } from '../StatusIcon';
import { Touchable } from '../Touchable';

export interface OptionListProps {
  card: Card;
  /** Once set, the options are disabled and show the result. */
  response?: CardResponse | null;
  onRespond: (response: CardResponse) => void;
}

type OptionResult = 'correct' | 'wrong';

interface Option {
  /** Index into the card's unshuffled `options`. */
  optionIndex: number;
  text: string;
  result: OptionResult | null;
  isDisabled: boolean;
  onSelect: () => void;
}

function getOptionResult(
  card: Card,
  response: CardResponse,
  optionIndex: number,
): OptionResult | null {
  if (optionIndex === card.correctIndex) {
    return 'correct';
  }
  return optionIndex === response.optionIndex ? 'wrong' : null;
}

/** The order is shuffled on mount, so give each showing of a card its own `key`. */
export function useShuffledOptions({ card, response, onRespond }: OptionListProps): Option[] {
  const [optionIndexes] = useState(() => shuffle(range(card.options.length)));
  return optionIndexes.map(optionIndex => ({
    optionIndex,
    text: card.options[optionIndex],
    result: response ? getOptionResult(card, response, optionIndex) : null,
    isDisabled: Boolean(response),
    onSelect: () => onRespond(checkOption(card, optionIndex)),
  }));
}

export function OptionResultIcon({
  result,
  size,
}: {
  result: OptionResult;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  return result === 'correct' ? (
    <StatusIcon icon={Check} tone="success" size={size} label={t('question.correctOption')} />
  ) : (
    <StatusIcon icon={X} tone="danger" size={size} label={t('question.wrongOption')} />
  );
}

export function OptionButton({
  option,
  style,
  children,
}: PropsWithChildren<{ option: Option; style: StyleProp<ViewStyle> }>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID="answer-option"
      disabled={option.isDisabled}
      onPress={option.onSelect}
      style={[styles.option, option.result && styles[option.result], style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successSubtle },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerSubtle },
}));
