import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { Group } from '../../services/groups';
import { showSnackbar } from '../../store/snackbarStore';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { SurfaceCard } from '../SurfaceCard';

export function InviteCodeCard({ group: { name, inviteCode } }: { group: Group }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const characters = inviteCode.split('');
  const { mutate: shareInvite } = useLocalMutation(({ shareGateway }) =>
    shareGateway.shareText(t('groups.invite.message', { name, inviteCode })),
  );
  const copyCode = (): void => {
    operatingSystem.copyText(inviteCode);
    showSnackbar(t('groups.invite.copied'));
  };
  return (
    <SurfaceCard variant="hero">
      <AppText variant="label" color="textOnInverse">
        {t('groups.invite.title')}
      </AppText>
      <View accessible role="group" aria-label={characters.join(' ')} style={layout.row}>
        {characters.map((character, index) => (
          <View key={index} style={[layout.center, styles.cell]}>
            <AppText variant="titleLarge" color="textOnInverse">
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <ButtonRow
        secondary={{
          variant: 'outlineInverse',
          icon: Copy,
          label: t('groups.invite.copy'),
          onPress: copyCode,
        }}
        primary={{
          variant: 'accent',
          icon: Share,
          label: t('groups.invite.share'),
          onPress: shareInvite,
        }}
      />
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    flex: 1,
    minHeight: SIZES.control,
    borderRadius: RADII.input,
    backgroundColor: colors.trackInverse,
  },
}));
