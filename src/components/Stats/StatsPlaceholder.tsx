import { range } from 'es-toolkit/math';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { PlaceholderBlock } from '../LoadingPlaceholder';
import { SurfaceCard } from '../SurfaceCard';

const BAR_HEIGHTS = [64, 86, 56, 100, 76, 116, 90];
const LINE_PATH = 'M20 84L63 70L107 76L150 52L193 62L237 40L280 30';

function BlockRow({
  count,
  width,
  height,
}: Record<'count' | 'width' | 'height', number>): ReactElement {
  return (
    <View style={styles.columns}>
      {range(count).map(index => (
        <PlaceholderBlock key={index} width={width} height={height} />
      ))}
    </View>
  );
}

function ChartPlaceholder({ children }: PropsWithChildren): ReactElement {
  return (
    <SurfaceCard>
      <View style={layout.spreadRow}>
        <PlaceholderBlock width="28%" height={20} />
        <PlaceholderBlock width="34%" height={12} />
      </View>
      <View style={styles.columns}>{children}</View>
      <BlockRow count={BAR_HEIGHTS.length} width={24} height={10} />
    </SurfaceCard>
  );
}

export function StatsPlaceholder(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <SurfaceCard>
        <BlockRow count={1} width={96} height={16} />
        <BlockRow count={3} width={64} height={24} />
        <BlockRow count={3} width={48} height={12} />
      </SurfaceCard>
      <ChartPlaceholder>
        {BAR_HEIGHTS.map(height => (
          <PlaceholderBlock key={height} width={24} height={height} />
        ))}
      </ChartPlaceholder>
      <ChartPlaceholder>
        <Svg width="100%" height={116} viewBox="0 0 300 116" preserveAspectRatio="none">
          <Path d={`${LINE_PATH}V116H20Z`} fill={colors.skeletonFill} fillOpacity={0.4} />
          <Path d={LINE_PATH} fill="none" stroke={colors.skeletonFill} strokeWidth={4} />
        </Svg>
      </ChartPlaceholder>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
});
