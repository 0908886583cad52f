import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { getInitial } from '../../domain/displayName';
import { layout } from '../../theme/layout';
import { useAppTheme, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface AvatarProps {
  name: string | null;
  size: number;
  tone?: Tone;
  photoUri?: string | null;
}

/** Shows the photo, or else the initial of `name`, or else an icon. Screen readers skip it. */
export function Avatar({ name, size, tone = 'inverse', photoUri }: AvatarProps): ReactElement {
  const { foreground, background } = useAppTheme().tones[tone];
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: background };
  if (photoUri && photoUri !== failedUri) {
    return (
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri: photoUri }}
        onError={() => setFailedUri(photoUri)}
        style={circle}
      />
    );
  }
  if (!name) {
    return <IconTile isRound icon={UserRound} tone={tone} size={size} />;
  }
  return (
    <View aria-hidden style={[layout.center, circle]}>
      <AppText
        weight="bold"
        maxFontSizeMultiplier={1}
        style={{ color: foreground, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}
