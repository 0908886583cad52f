import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Sun from 'lucide-react-native/icons/sun';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { SurfaceCard } from '../SurfaceCard';

const BENEFITS = [
  { name: 'unlimited', icon: InfinityIcon },
  { name: 'studyPlan', icon: CalendarDays },
  { name: 'goldenHours', icon: Sun },
  { name: 'groups', icon: UsersRound },
  { name: 'report', icon: FileChartColumn },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  return (
    <SurfaceCard style={styles.card}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={[layout.row, layout.stack]}>
          <IconTile icon={icon} tone="accentSubtle" size={30} />
          <AppText variant="label" weight="medium" style={layout.fill}>
            {t(`paywall.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
