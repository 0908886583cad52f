import { memo, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { SvgXml } from 'react-native-svg';
import artwork from '../../assets/artwork.json';
import { useAppTheme } from '../../theme/theme';

export type ArtworkName = keyof typeof artwork;

interface ArtworkProps {
  name: ArtworkName;
  width: DimensionValue;
  height: DimensionValue;
  /** Selects the dark variant in the light theme too, for a navy card. */
  isOnInverse?: boolean;
}

export const Artwork = memo(function ArtworkView({
  name,
  width,
  height,
  isOnInverse,
}: ArtworkProps): ReactElement {
  const { isDark } = useAppTheme();
  return (
    <View aria-hidden style={{ width, height }}>
      <SvgXml
        xml={artwork[name][isDark || isOnInverse ? 'dark' : 'light']}
        width="100%"
        height="100%"
      />
    </View>
  );
});
