import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';

/** States a cause and a remedy beside the field or button that failed. */
export function ErrorMessage({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View accessible role="alert" style={styles.row}>
      <CircleAlert size={20} color={colors.danger} />
      <AppText variant="bodySmall" weight="medium" color="danger" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
