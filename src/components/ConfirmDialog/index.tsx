import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { IconTile } from '../IconTile';
import { ModalOverlay } from '../ModalOverlay';

interface ConfirmDialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel: string;
  onCancel: () => void;
}

/** Open while it is mounted. `children` appear between the message and the buttons. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: PropsWithChildren<ConfirmDialogProps>): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const marginBottom = useBottomInset();
  return (
    <ModalOverlay justifyContent="center" onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[styles.dialog, { marginBottom }]}
        contentContainerStyle={styles.content}
      >
        {!isShortWindow && (
          <View style={layout.center}>
            <IconTile
              isRound
              icon={icon}
              size={56}
              tone={confirm.variant === 'destructive' ? 'danger' : 'accentSubtle'}
            />
          </View>
        )}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" align="center">
          {message}
        </AppText>
        {children}
        <View style={styles.buttons}>
          <Button {...confirm} />
          <Button variant="muted" label={cancelLabel} onPress={onCancel} />
        </View>
      </ScrollView>
    </ModalOverlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    marginHorizontal: 24,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.stackGap, padding: 24 },
  buttons: { gap: 8, marginTop: 4 },
}));
