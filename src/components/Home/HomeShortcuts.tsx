import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const SHORTCUTS = [
  { routeName: 'StudyPlan', icon: CalendarDays, labelKey: 'home.memory.studyPlan' },
  { routeName: 'Report', icon: FileChartColumn, labelKey: 'home.memory.report' },
  { routeName: 'WeakCards', icon: Target, labelKey: 'home.memory.weakCards' },
] as const;

export const HomeShortcuts = memo(function HomeShortcutsView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ routeName, icon: Icon, labelKey }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={[layout.center, styles.shortcut]}
        >
          <Icon size={18} color={colors.textPrimary} />
          <AppText variant="bodySmall" weight="semiBold">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  shortcut: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: 4,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 1,
  },
});
