import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';

/** The key figure of a navy card. */
export function HeroCount({ count, unit }: { count: number; unit: string }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <AppText variant="display" color="textOnInverse">
        {formatNumber(count)}
      </AppText>
      <AppText variant="heading" color="textOnInverse">
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
