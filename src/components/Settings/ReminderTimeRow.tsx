import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import type { Profile } from '../../domain/profile';
import { ROUTINE_TASKS, type RoutineTask } from '../../domain/reminders';
import type { ClockTime } from '../../domain/clockTime';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProfile } from '../../services/profile';
import { useProfile } from '../../store/learnerStore';
import { ListRow } from '../ListRow';
import { TimeSheet } from './TimeSheet';

const TASK_ICONS = { theory: Sunrise, challenge: Timer, review: Moon };

export function ReminderTimeRow({ task }: { task: RoutineTask }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const storedTimes = useProfile().reminderTimes;
  const profileUpdate = useLocalMutation(updateProfile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const taskIndex = ROUTINE_TASKS.indexOf(task);
  const title = t(`reminders.${task}.title`);
  const saveTime = (time: ClockTime): void => {
    const reminderTimes: Profile['reminderTimes'] = [...storedTimes];
    reminderTimes[taskIndex] = time;
    setIsSheetOpen(false);
    profileUpdate.mutate({ reminderTimes });
  };
  return (
    <>
      <ListRow
        icon={TASK_ICONS[task]}
        title={title}
        value={formatTime(storedTimes[taskIndex])}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet
          title={title}
          initialTime={storedTimes[taskIndex]}
          onSubmit={saveTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
