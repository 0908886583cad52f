import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../AppText';
import { Artwork, type ArtworkName } from '../Artwork';
import { Button, type ButtonProps } from '../Button';

interface StateViewProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, offline or error state, centred in the free height. */
export function StateView({ artwork, title, message, action }: StateViewProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Artwork name={artwork} width="100%" height={Math.min(220, height / 4)} />
      <AppText role="heading" variant="titleLarge" align="center" style={styles.separated}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {action && <Button style={styles.separated} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 16 },
  separated: { marginTop: 16 },
});
