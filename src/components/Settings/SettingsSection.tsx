import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';

export function SettingsHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="footnote" color="textMuted" style={styles.heading}>
      {title}
    </AppText>
  );
}

/** A titled card of rows. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <SettingsHeading title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4, marginBottom: -4, paddingHorizontal: SPACING.cardPadding },
});
