import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Divider } from '../Divider';

interface MetricRowProps {
  metrics: { value: string; label: string }[];
  isOnInverse?: boolean;
}

export function MetricRow({ metrics, isOnInverse = false }: MetricRowProps): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      {metrics.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider isVertical isOnInverse={isOnInverse} />}
          <View accessible aria-label={`${value} ${label}`} style={layout.fill}>
            <AppText
              variant="title"
              align="center"
              color={isOnInverse ? 'textOnInverse' : 'textPrimary'}
              maxFontSizeMultiplier={1.2}
            >
              {value}
            </AppText>
            <AppText
              variant="footnote"
              align="center"
              color={isOnInverse ? 'textOnInverseMuted' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
