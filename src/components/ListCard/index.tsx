import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '../Divider';
import { SurfaceCard } from '../SurfaceCard';

/** A card with a divider between each two children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <SurfaceCard style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2, gap: 0 } });
