import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import type { ServerQuery } from '../../hooks/queries/useServerQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { generateStudyPlan } from '../../services/studyPlan';
import { useProfile, useToday } from '../../store/learnerStore';
import { LoadingPlaceholder, PlaceholderCard, PlaceholderList } from '../LoadingPlaceholder';
import { StateView } from '../StateView';

export const PLAN_PLACEHOLDER = (
  <>
    <PlaceholderCard bodyHeight={96} />
    <PlaceholderList rowCount={5} />
  </>
);

/** The step that stands between a premium learner and an active plan. */
export function PlanSetup({ serverQuery }: { serverQuery: ServerQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { examDate } = useProfile();
  const generation = useAccountMutation(generateStudyPlan);
  const error = generation.error ?? serverQuery.error;
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: generation.error ? generation.mutate : serverQuery.refetch,
  };

  if (examDate === null || examDate <= today) {
    return (
      <StateView
        artwork="empty"
        title={t('studyPlan.examDate.title')}
        message={t(examDate === null ? 'studyPlan.examDate.missing' : 'studyPlan.examDate.past')}
        action={{
          label: t('studyPlan.examDate.action'),
          onPress: () => navigation.navigate('ExamDate'),
        }}
      />
    );
  }
  if (serverQuery.isFetching) {
    return <LoadingPlaceholder>{PLAN_PLACEHOLDER}</LoadingPlaceholder>;
  }
  if (serverQuery.isUnreachable) {
    return (
      <StateView
        artwork="offline"
        title={t('studyPlan.offline.title')}
        message={t('studyPlan.offline.message')}
        action={retryAction}
      />
    );
  }
  if (error) {
    return (
      <StateView
        artwork="error"
        title={t('common.loadFailedTitle')}
        message={describeError(t, error)}
        action={retryAction}
      />
    );
  }
  return (
    <StateView
      artwork="deck"
      title={t('studyPlan.intro.title')}
      message={`${t('studyPlan.intro.message')} ${t('studyPlan.intro.effect')}`}
      action={{
        label: t('studyPlan.intro.action'),
        isPending: generation.isPending,
        onPress: generation.mutate,
      }}
    />
  );
}
