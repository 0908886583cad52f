import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTranslation } from '../../hooks/useTranslation';
import { GRADE_CHART_COLORS } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { PointMarker } from '../Charts/ChartMarks';

const SYMBOL_SIZE = 14;
const CENTER = SYMBOL_SIZE / 2;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.item}>
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        {children}
      </Svg>
      <AppText variant="labelSmall" weight="medium" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function CurveLegend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const lineProps = {
    x2: SYMBOL_SIZE,
    y1: CENTER,
    y2: CENTER,
    stroke: colors.chartPrimary,
    strokeWidth: 2,
  };
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={t('cardDetail.legend.review')}>
        <Circle cx={CENTER} cy={CENTER} r={5} fill={GRADE_CHART_COLORS.knewIt} />
      </LegendItem>
      <LegendItem label={t('cardDetail.legend.memory')}>
        <Line {...lineProps} />
      </LegendItem>
      <LegendItem label={t('cardDetail.legend.forecast')}>
        <Line {...lineProps} strokeDasharray={[3, 2.5]} />
      </LegendItem>
      <LegendItem label={t('cardDetail.legend.due')}>
        <PointMarker x={CENTER} y={CENTER} radius={4} />
      </LegendItem>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 4,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
