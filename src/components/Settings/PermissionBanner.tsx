import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { InlineBanner } from '../InlineBanner';

/** Sits under the row whose permission was refused, and leads to the system settings. */
export function PermissionBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate: openSettings } = useLocalMutation(({ operatingSystem }) =>
    operatingSystem.openSettings(),
  );
  return (
    <View style={styles.container}>
      <InlineBanner
        tone="warning"
        message={message}
        action={{ label: t('settings.openSettings'), onPress: openSettings }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.stackGap } });
