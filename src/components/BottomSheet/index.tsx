import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { EntranceView } from '../EntranceView';
import { IconButton } from '../IconButton';
import { ModalOverlay } from '../ModalOverlay';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
}

/** Open while it is mounted. It covers the snackbar, so show errors inside it. */
export function BottomSheet({
  title,
  onClose,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + 4;
  return (
    <ModalOverlay justifyContent="flex-end" onClose={onClose}>
      <EntranceView entrance="fromBottom" style={styles.sheet}>
        <View style={[layout.row, styles.header]}>
          <AppText role="heading" variant="title" style={layout.fill}>
            {title}
          </AppText>
          <IconButton variant="muted" icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </EntranceView>
    </ModalOverlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SPACING.screenPadding, paddingTop: 18 },
  content: { gap: SPACING.stackGap, paddingHorizontal: SPACING.screenPadding, paddingTop: 8 },
}));
