import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScrollStateContext } from './screenContext';

interface AppBarProps {
  title?: string;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  trailing?: ReactNode;
  /** Shown in the title's position. */
  children?: ReactNode;
}

function BarTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="heading"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
    >
      {title}
    </AppText>
  );
}

/** The header of a pushed screen. */
export const AppBar = memo(function AppBarView({
  title,
  onClose,
  trailing,
  children,
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {onClose ? (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      ) : (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      )}
      <View style={layout.fill}>{title === undefined ? children : <BarTitle title={title} />}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
});

/** The header of a tab. Its large title collapses once the content scrolls. */
export function LargeAppBar({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  const { isScrolled } = useContext(ScrollStateContext);
  return (
    <View style={[styles.bar, layout.spreadRow, styles.largeBar]}>
      <AppText role="heading" variant={isScrolled ? 'heading' : 'titleLarge'}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.appBar },
  largeBar: { alignContent: 'center' },
  trailing: { minWidth: SIZES.touchTarget, alignItems: 'flex-end' },
});
