import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BLANK_MARKER, type Card } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../AppText';

const MAX_LARGE_PROMPT_LENGTH = 90;
// No-break spaces keep the highlighted gap on one line.
const BLANK_PADDING = '\u00A0'.repeat(4);

interface QuestionPromptProps {
  card: Card;
  /** Uses smaller text, to leave height for the options. */
  isDense?: boolean;
}

export function QuestionPrompt({ card, isDense = false }: QuestionPromptProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { type, prompt } = card;
  const [textBeforeBlank, textAfterBlank] = prompt.split(BLANK_MARKER);
  const variant = isDense ? 'heading' : 'title';
  const largeVariant = isDense ? 'title' : 'prompt';
  return (
    <View testID={`prompt-${card.id}`} style={styles.container}>
      {type === 'compare' && (
        <AppText variant="label" color="textMuted">
          {t('question.comparePrompt')}
        </AppText>
      )}
      {type === 'blank' ? (
        <AppText
          role="heading"
          variant={variant}
          aria-label={prompt.replace(BLANK_MARKER, ` (${t('question.blank')}) `)}
        >
          {textBeforeBlank}
          <AppText
            variant={variant}
            color="textOnAccentSubtle"
            style={styles.blank}
          >{`${BLANK_PADDING}?${BLANK_PADDING}`}</AppText>
          {textAfterBlank}
        </AppText>
      ) : (
        <AppText
          role="heading"
          variant={
            type === 'flash' && prompt.length <= MAX_LARGE_PROMPT_LENGTH ? largeVariant : variant
          }
        >
          {prompt}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  blank: { backgroundColor: colors.accentSubtle, textDecorationLine: 'underline' },
}));
