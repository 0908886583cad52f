import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { SurfaceCard } from '../SurfaceCard';

interface StatsCardProps {
  title: string;
  /** Muted text beside the title. */
  detail?: ReactNode;
  /** Replaces everything but the title while `isEmpty`. */
  emptyMessage: string;
  isEmpty: boolean;
}

export function StatsCard({
  title,
  detail,
  emptyMessage,
  isEmpty,
  children,
}: PropsWithChildren<StatsCardProps>): ReactElement {
  return (
    <SurfaceCard>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {!isEmpty && Boolean(detail) && (
          <AppText variant="footnote" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {isEmpty ? (
        <AppText variant="bodySmall" color="textMuted">
          {emptyMessage}
        </AppText>
      ) : (
        children
      )}
    </SurfaceCard>
  );
}
