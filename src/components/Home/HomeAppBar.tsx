import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { countDaysBetween } from '../../domain/calendar';
import { useTranslation } from '../../hooks/useTranslation';
import { useProfile, useToday } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { SIZES } from '../../theme/tokens';
import { Artwork } from '../Artwork';
import { Badge } from '../Badge';
import { ExamCountdownBadge } from '../ExamCountdownBadge';
import { Wordmark } from '../Wordmark';

const MIN_WORDMARK_WIDTH = 375;

/** `streakDays` is undefined while Home loads. */
export const HomeAppBar = memo(function HomeAppBarView({
  streakDays,
}: {
  streakDays: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const { examDate } = useProfile();
  const hasCountdown = examDate !== null && examDate >= today;
  const isWordmarkShown = !hasCountdown || width / fontScale >= MIN_WORDMARK_WIDTH;
  return (
    <View style={[layout.spreadRow, styles.bar]}>
      {isWordmarkShown ? <Wordmark /> : <Artwork name="logo" width={34} height={34} />}
      <View style={layout.row}>
        {streakDays !== undefined && (
          <Badge
            isLarge
            tone="surface"
            icon={Flame}
            iconTone="warning"
            label={t('common.dayCount', { count: streakDays })}
            accessibilityLabel={t('home.streak', { count: streakDays })}
          />
        )}
        {hasCountdown && <ExamCountdownBadge dayCount={countDaysBetween(today, examDate)} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ bar: { minHeight: SIZES.appBar, alignContent: 'center' } });
