import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useToday } from '../../store/learnerStore';
import { AppText } from '../AppText';
import { Artwork, type ArtworkName } from '../Artwork';

/** The top of Home's navy card: today's date and `children`, beside an illustration. */
export function HeroHeadline({
  artwork,
  children,
}: PropsWithChildren<{ artwork: ArtworkName }>): ReactElement {
  const { formatDate } = useFormatters();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="footnote" color="textOnInverseMuted">
          {formatDate(today, 'weekdayMonthDay')}
        </AppText>
        {children}
      </View>
      {!isCompact && (
        <View style={styles.artwork}>
          <Artwork isOnInverse name={artwork} width="100%" height={104} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  text: { flex: 1, gap: 6 },
  // The illustrations have empty margins, which the negative margins cancel.
  artwork: { width: '45%', marginVertical: -10, marginHorizontal: -14 },
});
