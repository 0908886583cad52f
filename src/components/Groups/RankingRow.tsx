import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SUBJECT_IDS } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import type { RankedMember } from '../../services/groups';
import { layout } from '../../theme/layout';
import { createStyleHook, type Tone } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

/** A nickname keeps its colour when its rank changes. */
function getAvatarTone(nickname: string): Tone {
  const checksum = sumBy(nickname.split(''), character => character.charCodeAt(0));
  return SUBJECT_IDS[checksum % SUBJECT_IDS.length];
}

export function RankingRow({ member }: { member: Omit<RankedMember, 'memberId'> }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { rank, nickname, weeklyReviews, masteredPct, isSelf } = member;
  const name = nickname || t('groups.unnamedMember');
  const title = isSelf ? t('groups.ranking.self', { name }) : name;
  const mastery = t('groups.ranking.mastered', { percent: formatPercent(masteredPct / 100) });
  const isLeader = rank === 1 && weeklyReviews > 0;
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('groups.ranking.row', { rank, name: title, count: weeklyReviews, mastery })}
      style={[layout.row, styles.row, isSelf && styles.ownRow]}
    >
      <View style={[layout.center, styles.rank, isLeader && styles.leaderRank]}>
        <AppText variant="footnote" weight="bold" color={isLeader ? 'textOnAccent' : 'textPrimary'}>
          {rank}
        </AppText>
      </View>
      {!isCompact && (
        <Avatar name={nickname} size={40} tone={isSelf ? 'inverse' : getAvatarTone(nickname)} />
      )}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="footnote" color="textMuted">
          {mastery}
        </AppText>
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={1.4}>
        {formatNumber(weeklyReviews)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: 10, marginHorizontal: -10, padding: 10, borderRadius: RADII.button },
  ownRow: { backgroundColor: colors.accentSubtle },
  rank: { minWidth: 24, minHeight: 24, borderRadius: RADII.pill },
  leaderRank: { backgroundColor: colors.accent },
  text: { flex: 1, gap: 2 },
}));
