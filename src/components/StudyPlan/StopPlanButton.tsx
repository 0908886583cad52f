import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { stopStudyPlan } from '../../services/studyPlan';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorMessage } from '../ErrorMessage';

function StopPlanDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { error, isPending, mutate } = useAccountMutation(stopStudyPlan);
  return (
    <ConfirmDialog
      icon={CalendarX}
      title={t('studyPlan.stop.title')}
      message={t('studyPlan.stop.message')}
      confirm={{ label: t('studyPlan.stop.confirm'), isPending, onPress: mutate }}
      cancelLabel={t('common.cancel')}
      onCancel={onClose}
    >
      {error && <ErrorMessage message={describeError(t, error)} />}
    </ConfirmDialog>
  );
}

export function StopPlanButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('studyPlan.stop.action')}
        isDisabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <StopPlanDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
