import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { SubjectId } from '../../domain/catalog';
import { countRemainingCards, sumPlanCounts } from '../../domain/planProgress';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import type { ServerQuery } from '../../hooks/queries/useServerQuery';
import { useStartReview } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { listPlannedCardIds } from '../../services/reviewQueue';
import { generateStudyPlan, type ActivePlan } from '../../services/studyPlan';
import { showSnackbar } from '../../store/snackbarStore';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { InlineBanner } from '../InlineBanner';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { ServerQueryBanner } from '../ServerQueryBanner';
import { TapGuard } from '../TapGuard';
import { PlanDays } from './PlanDays';
import { PlanHero } from './PlanHero';
import { StopPlanButton } from './StopPlanButton';

function RecalculateButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isPending, mutate } = useAccountMutation(generateStudyPlan);
  const recalculatePlan = (): void =>
    mutate(undefined, {
      onSuccess: () => showSnackbar(t('studyPlan.recalculated')),
      onError: error => showSnackbar(describeError(t, error), 'error'),
    });
  return (
    <IconButton
      icon={RefreshCw}
      label={t('studyPlan.recalculate')}
      isDisabled={isDisabled || isPending}
      onPress={recalculatePlan}
    />
  );
}

interface ActivePlanViewProps {
  plan: ActivePlan;
  serverQuery: ServerQuery<unknown>;
}

export function ActivePlanView({ plan, serverQuery }: ActivePlanViewProps): ReactElement {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const counts = sumPlanCounts(plan.todayTargets);
  const startTargets = (subjectId?: SubjectId): void => {
    const targets = plan.todayTargets.filter(
      target => !subjectId || target.subjectId === subjectId,
    );
    startReview({ mode: 'review', listCardIds: services => listPlannedCardIds(services, targets) });
  };
  const footer =
    countRemainingCards(counts) > 0 ? (
      <TapGuard>
        <Button
          icon={Play}
          isIconFilled
          label={t(counts.doneCount > 0 ? 'studyPlan.continue' : 'studyPlan.start')}
          onPress={startTargets}
        />
      </TapGuard>
    ) : (
      <InlineBanner icon={Check} tone="success" message={t('studyPlan.done')} />
    );
  return (
    <ScreenContainer
      header={
        <AppBar
          title={t('studyPlan.title')}
          trailing={<RecalculateButton isDisabled={serverQuery.isUnreachable} />}
        />
      }
      footer={footer}
    >
      <ScreenScroll>
        <ServerQueryBanner query={serverQuery} offlineMessage={t('studyPlan.offline.cached')} />
        <PlanHero plan={plan} />
        <PlanDays plan={plan} onStart={startTargets} />
        <StopPlanButton />
      </ScreenScroll>
    </ScreenContainer>
  );
}
