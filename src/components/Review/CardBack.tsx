import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTranslation } from '../../hooks/useTranslation';
import type { CardAttempt } from '../../store/cardAttempt';
import { useAppTheme } from '../../theme/theme';
import type { TextVariant } from '../../theme/tokens';
import { AppText } from '../AppText';
import { CardNote } from '../CardActions/CardNote';
import { Divider } from '../Divider';
import { InlineBanner } from '../InlineBanner';
import { ListRow } from '../ListRow';

function selectAnswerVariant(answer: string, isShortWindow: boolean): TextVariant {
  if (answer.length <= 40) {
    return isShortWindow ? 'title' : 'titleLarge';
  }
  return answer.length <= 110 && !isShortWindow ? 'title' : 'heading';
}

export function CardBack({
  card,
  note,
  response,
}: Pick<CardAttempt, 'card' | 'note' | 'response'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const { theoryId } = card;
  return (
    <>
      <AppText color="textMuted" maxFontSizeMultiplier={1.3}>
        {card.prompt}
      </AppText>
      {response === null && <Divider />}
      {response?.isCorrect === true && (
        <InlineBanner tone="success" icon={CircleCheck} title={t('question.correct')} message="" />
      )}
      {response?.isCorrect === false && (
        <InlineBanner
          tone="danger"
          icon={CircleX}
          title={t('question.incorrect')}
          message={t('question.yourAnswer', { answer: response.text })}
        />
      )}
      <View style={styles.body}>
        <View style={styles.answer}>
          <AppText role="heading" variant={selectAnswerVariant(card.answer, isShortWindow)}>
            {card.answer}
          </AppText>
          <View aria-hidden style={styles.underline}>
            <Svg width="100%" height={12} viewBox="0 0 200 12" preserveAspectRatio="none">
              <Path
                d="M3 9Q110 0 197 7"
                fill="none"
                stroke={colors.accent}
                strokeWidth={5}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        </View>
        {card.explanation !== '' && <AppText>{card.explanation}</AppText>}
        {note !== null && <CardNote note={note} />}
      </View>
      {theoryId !== null && (
        <ListRow
          isFilled
          icon={BookOpen}
          title={t('review.readTheory')}
          onPress={() => navigation.navigate('Theory', { theoryId, source: 'review' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  answer: { alignSelf: 'flex-start', maxWidth: '100%', paddingBottom: 14 },
  underline: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
