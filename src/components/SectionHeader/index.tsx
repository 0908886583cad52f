import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** Removes the space that separates a section from the card above it. */
  isInsideCard?: boolean;
}

export function SectionHeader({
  title,
  detail,
  isInsideCard = false,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[layout.spreadRow, !isInsideCard && styles.separated]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="footnote" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ separated: { marginTop: 6, marginBottom: -2 } });
