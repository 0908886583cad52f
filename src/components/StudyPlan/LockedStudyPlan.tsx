import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listEstimatedTargets } from '../../domain/planProgress';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { ExampleBadge, LockedPreview, PremiumBadge, UnlockButton } from '../LockedPreview';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { TargetList } from './TargetList';

const EXAMPLE_TARGETS = listEstimatedTargets({
  isFinalReview: false,
  targets: [
    { subjectId: 'research', targetCards: 14, newCount: 6, reason: 'weakest', wrongPercent: 42 },
    { subjectId: 'evaluation', targetCards: 12, newCount: 5, reason: 'weak', wrongPercent: 31 },
    {
      subjectId: 'history',
      targetCards: 8,
      newCount: 5,
      reason: 'mostlyUnseen',
      wrongPercent: null,
    },
    { subjectId: 'curriculum', targetCards: 6, newCount: 0, reason: 'dueOnly', wrongPercent: null },
  ],
});

export function LockedStudyPlan(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<AppBar trailing={<PremiumBadge />} />} footer={<UnlockButton />}>
      <ScreenScroll>
        <LockedPreview
          artwork="deck"
          title={t('studyPlan.intro.title')}
          message={t('studyPlan.intro.message')}
        >
          <View style={layout.spreadRow}>
            <AppText variant="heading">{t('common.today')}</AppText>
            <ExampleBadge />
          </View>
          <TargetList targets={EXAMPLE_TARGETS} />
        </LockedPreview>
      </ScreenScroll>
    </ScreenContainer>
  );
}
