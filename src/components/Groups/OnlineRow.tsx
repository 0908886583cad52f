import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ListRow, type ListRowProps } from '../ListRow';

/** A ListRow that is disabled while the phone is offline. */
export function OnlineRow({ onPress, ...rowProps }: ListRowProps): ReactElement {
  return useIsOnline() ? (
    <ListRow onPress={onPress} {...rowProps} />
  ) : (
    <View accessible role="button" aria-disabled style={styles.disabled}>
      <ListRow {...rowProps} />
    </View>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });
