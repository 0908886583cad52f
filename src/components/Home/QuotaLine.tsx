import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FREE_CARDS_PER_DAY, type Quota } from '../../domain/quota';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

export function QuotaLine({ quota }: { quota: Quota }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { tier, cardsUsed } = quota;
  const isFree = tier === 'free';
  const usedCount = Math.min(cardsUsed, FREE_CARDS_PER_DAY);
  return (
    <View style={[layout.row, layout.grow, layout.shrink]}>
      {!isFree && <InfinityIcon size={18} color={colors.accent} />}
      <AppText variant="footnote" color="textOnInverseMuted" style={layout.shrink}>
        {t(isFree ? 'home.quota.freeLabel' : 'home.quota.label')}{' '}
        <AppText variant="footnote" weight="bold" color="textOnInverse">
          {isFree ? `${usedCount}/${FREE_CARDS_PER_DAY}` : t(`home.quota.${tier}`)}
        </AppText>
      </AppText>
      {isFree && (
        <View style={layout.fill}>
          <ProgressBar tone="inverse" ratio={usedCount / FREE_CARDS_PER_DAY} />
        </View>
      )}
    </View>
  );
}
