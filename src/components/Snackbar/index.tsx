import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { hideSnackbar, useSnackbarStore } from '../../store/snackbarStore';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { MOTION, RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { EntranceView } from '../EntranceView';

export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useAppTheme();
  // The grade bar is taller than the tab bar, so this offset clears both.
  const bottom = useBottomInset() + SIZES.gradeBar + 4;
  const message = useSnackbarStore(state => state.message);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    if (message.kind === 'error') {
      // An open keyboard would cover the message.
      Keyboard.dismiss();
    }
    const timeoutId = setTimeout(hideSnackbar, MOTION.snackbarTimeoutMs);
    return () => clearTimeout(timeoutId);
  }, [message]);

  if (message === null) {
    return null;
  }
  const Icon = message.kind === 'error' ? CircleAlert : CircleCheck;
  return (
    <EntranceView role="status" style={[layout.row, styles.snackbar, { bottom }]}>
      <Icon size={20} color={colors.accent} />
      <AppText variant="label" color="textOnInverse" style={layout.fill}>
        {message.text}
      </AppText>
    </EntranceView>
  );
}

const useStyles = createStyleHook(({ colors, elevation }) => ({
  snackbar: {
    ...elevation.floating,
    position: 'absolute',
    left: SPACING.screenPadding,
    right: SPACING.screenPadding,
    padding: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceInverse,
    pointerEvents: 'none',
  },
}));
