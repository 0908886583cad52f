import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface ModalOverlayProps {
  justifyContent: 'center' | 'flex-end';
  /** Called by a tap on the scrim, the Android back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

export function ModalOverlay({
  justifyContent,
  onClose,
  children,
}: PropsWithChildren<ModalOverlayProps>): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.stackGap;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { justifyContent, paddingTop }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
