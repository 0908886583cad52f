import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';

/** A titled card of rows. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="footnote" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4, marginBottom: 8, paddingHorizontal: SPACING.cardPadding },
});
