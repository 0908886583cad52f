import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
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
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      <Artwork name={artwork} width="100%" height={isShortWindow ? 96 : 200} />
      <AppText
        role="heading"
        variant={isShortWindow ? 'title' : 'titleLarge'}
        align="center"
        style={styles.separated}
      >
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
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingBottom: 16,
  },
  separated: { marginTop: 16 },
});
