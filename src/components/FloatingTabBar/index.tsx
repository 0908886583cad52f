import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { EntranceView } from '../EntranceView';
import { BottomFade } from '../Screen/BottomFade';
import { Touchable } from '../Touchable';

const TABS = {
  Home: { icon: House, labelKey: 'common.tabs.home' },
  Library: { icon: LibraryBig, labelKey: 'common.tabs.library' },
  Stats: { icon: ChartNoAxesColumn, labelKey: 'common.tabs.stats' },
  Groups: { icon: UsersRound, labelKey: 'common.tabs.groups' },
  Settings: { icon: Settings, labelKey: 'common.tabs.settings' },
} as const;

type TabName = keyof typeof TABS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

const TabButton = memo(function TabButtonView({
  name,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon: Icon, labelKey } = TABS[name];
  return (
    <Touchable
      // iOS has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[layout.center, styles.tab]}
    >
      {isSelected ? (
        <EntranceView style={[layout.center, styles.disc]}>
          <Icon size={24} color={colors.iconOnAction} />
        </EntranceView>
      ) : (
        <>
          <Icon size={22} color={colors.textMuted} />
          <AppText
            variant="labelSmall"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {t(labelKey)}
          </AppText>
        </>
      )}
    </Touchable>
  );
});

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <BottomFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, elevation }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.screenPadding,
  },
  bar: {
    ...elevation.floating,
    flexDirection: 'row',
    height: SIZES.tabBar,
    paddingHorizontal: 4,
    borderRadius: RADII.tabBar,
    backgroundColor: colors.surfaceRaised,
  },
  tab: { flex: 1, gap: 4 },
  disc: { width: 52, height: 52, borderRadius: RADII.pill, backgroundColor: colors.actionPrimary },
}));
