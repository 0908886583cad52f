import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { countDaysBetween } from '../../domain/calendar';
import {
  getMaxGrade,
  getNextSchedule,
  GRADE,
  GRADE_NAMES,
  isDue,
  type Grade,
  type GradeName,
} from '../../domain/scheduler';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/learnerStore';
import type { CardAttempt } from '../../store/cardAttempt';
import { GRADE_APPEARANCE } from '../../theme/gradeAppearance';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { StatusIcon } from '../StatusIcon';
import { Touchable } from '../Touchable';

const MIN_REGULAR_HEIGHT = 640;
// In a narrower window the longest label does not fit a quarter of the row.
const MIN_EQUAL_COLUMNS_WIDTH = 360;

interface GradeBarProps extends Pick<CardAttempt, 'cardState' | 'hintsUsed' | 'response'> {
  onGrade: (grade: Grade) => void;
}

export function GradeBar({ cardState, hintsUsed, response, onGrade }: GradeBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const { width, height } = useWindowDimensions();
  const rowButtonStyle =
    width >= MIN_EQUAL_COLUMNS_WIDTH ? styles.regularButton : styles.narrowButton;
  const isHeadingShown = height >= MIN_REGULAR_HEIGHT && !isCompact;
  const isMissed = response?.isCorrect === false;
  const note = [
    hintsUsed > 0 && t('review.perfectDisabled'),
    isMissed && t('review.dontKnowSuggested'),
    cardState.dueAt !== null && !isDue(cardState, today) && t('review.earlyPass'),
  ].find(Boolean);

  function renderButton(name: GradeName): ReactElement {
    const grade = GRADE[name];
    const { icon, tone } = GRADE_APPEARANCE[name];
    const isDisabled = grade > getMaxGrade(hintsUsed);
    const isSuggested = isMissed && grade === GRADE.dontKnow;
    const { background: backgroundColor, foreground } = tones[tone];
    const color = isDisabled ? colors.textMuted : foreground;
    const label = t(`common.grades.${name}`);
    const { dueAt } = getNextSchedule(cardState, grade, today);
    const interval = t('common.dayCount', { count: countDaysBetween(today, dueAt) });
    return (
      <Touchable
        key={name}
        aria-label={`${label}, ${interval}`}
        disabled={isDisabled}
        onPress={() => onGrade(grade)}
        style={[
          styles.button,
          isCompact ? layout.gridCell : rowButtonStyle,
          isDisabled
            ? styles.disabled
            : { backgroundColor, borderColor: isSuggested ? color : backgroundColor },
        ]}
      >
        {!isCompact &&
          (isDisabled ? (
            <Ban size={26} color={colors.borderStrong} />
          ) : (
            <StatusIcon icon={icon} tone={tone} size={26} />
          ))}
        <AppText
          variant="footnote"
          weight="bold"
          align="center"
          maxFontSizeMultiplier={1.6}
          style={{ color }}
        >
          {label}
        </AppText>
        <AppText variant="footnote" align="center" maxFontSizeMultiplier={1.4} style={{ color }}>
          {interval}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      {isHeadingShown && (
        <AppText variant="heading" align="center">
          {t('review.gradePrompt')}
        </AppText>
      )}
      {note && (
        <AppText variant="footnote" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          {note}
        </AppText>
      )}
      <View style={styles.buttons}>{GRADE_NAMES.map(renderButton)}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 8 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
  regularButton: { flex: 1, gap: 3, minHeight: SIZES.gradeBar },
  narrowButton: { flexGrow: 1, gap: 1, minHeight: 80 },
  disabled: { borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
