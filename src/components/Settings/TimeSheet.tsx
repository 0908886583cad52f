import { range } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { createClockTime, parseClockTime, type ClockTime } from '../../domain/clockTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { NumberGrid } from './NumberGrid';

const HOURS_PER_PERIOD = 12;
const HOUR_OPTIONS = range(HOURS_PER_PERIOD);
const MINUTE_OPTIONS = range(0, 60, 5);

interface TimeSheetProps {
  title: string;
  initialTime: ClockTime;
  onSubmit: (time: ClockTime) => void;
  onClose: () => void;
}

export function TimeSheet({ title, initialTime, onSubmit, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [time, setTime] = useState(initialTime);
  const { hour, minute } = parseClockTime(time);
  const hourInPeriod = hour % HOURS_PER_PERIOD;
  const periodStartHour = hour - hourInPeriod;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <SegmentedControl
        label={t('settings.time.period')}
        options={[
          { value: 0, label: t('settings.time.am') },
          { value: HOURS_PER_PERIOD, label: t('settings.time.pm') },
        ]}
        selectedValue={periodStartHour}
        onChange={value => setTime(createClockTime(value + hourInPeriod, minute))}
      />
      <NumberGrid
        label={t('settings.time.hour')}
        values={HOUR_OPTIONS}
        selectedValue={hourInPeriod}
        formatValue={value => String(value || HOURS_PER_PERIOD)}
        onChange={value => setTime(createClockTime(periodStartHour + value, minute))}
      />
      <NumberGrid
        label={t('settings.time.minute')}
        values={MINUTE_OPTIONS}
        selectedValue={minute}
        formatValue={value => String(value).padStart(2, '0')}
        onChange={value => setTime(createClockTime(hour, value))}
      />
      <Button
        label={t('settings.time.submit', { time: formatTime(time) })}
        onPress={() => onSubmit(time)}
      />
    </BottomSheet>
  );
}
