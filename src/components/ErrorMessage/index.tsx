import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';

/** States a cause and a remedy beside the field or button that failed. */
export function ErrorMessage({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <CircleAlert size={20} color={colors.danger} />
      <AppText variant="bodySmall" weight="medium" color="danger" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
