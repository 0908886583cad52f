import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { ActivePlanView } from '../../components/StudyPlan/ActivePlanView';
import { LockedStudyPlan } from '../../components/StudyPlan/LockedStudyPlan';
import { PLAN_PLACEHOLDER, PlanSetup } from '../../components/StudyPlan/PlanSetup';
import { useActivePlan } from '../../hooks/queries/useActivePlan';
import { useStudyPlan } from '../../hooks/queries/useStudyPlan';
import { useTranslation } from '../../hooks/useTranslation';
import { useIsPremium } from '../../store/learnerStore';

export function StudyPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const serverQuery = useStudyPlan();
  const planQuery = useActivePlan();
  if (!isPremium) {
    return <LockedStudyPlan />;
  }
  if (planQuery.data) {
    return <ActivePlanView plan={planQuery.data} serverQuery={serverQuery} />;
  }
  return (
    <ScreenContainer header={<AppBar title={t('studyPlan.title')} />}>
      <ScreenScroll>
        <QueryView query={planQuery} placeholder={PLAN_PLACEHOLDER}>
          {() => <PlanSetup serverQuery={serverQuery} />}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
