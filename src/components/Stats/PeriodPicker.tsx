import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import type { PeriodStatistics } from '../../services/statistics';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface PeriodSelectionProps {
  statistics: PeriodStatistics;
  /** 0 for the current period, negative for earlier ones. */
  offset: number;
  onOffsetChange: (offset: number) => void;
}

interface PeriodPickerProps extends PeriodSelectionProps {
  title: string;
  subtitle?: string;
  isOnInverse?: boolean;
}

/** Steps between the period of the first answer and the current one. */
export function PeriodPicker({
  statistics: { period, firstAnswerDate },
  offset,
  onOffsetChange,
  title,
  subtitle,
  isOnInverse = false,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const color = isOnInverse ? 'textOnInverse' : 'textPrimary';
  return (
    <View style={layout.row}>
      <IconButton
        variant="plain"
        color={color}
        icon={ChevronLeft}
        label={t(`stats.previous.${period.unit}`)}
        isDisabled={firstAnswerDate === null || firstAnswerDate >= period.startDate}
        onPress={() => onOffsetChange(offset - 1)}
      />
      <View accessible aria-live="polite" style={layout.fill}>
        <AppText variant="label" align="center" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" align="center" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        variant="plain"
        color={color}
        icon={ChevronRight}
        label={t(`stats.next.${period.unit}`)}
        isDisabled={offset >= 0}
        onPress={() => onOffsetChange(offset + 1)}
      />
    </View>
  );
}
