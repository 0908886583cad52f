import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfilePhotoUri } from '../../hooks/useProfilePhotoUri';
import { useTranslation } from '../../hooks/useTranslation';
import { useAccount } from '../../store/authStore';
import { useIsPremium, useProfile } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { SurfaceCard } from '../SurfaceCard';
import { Touchable } from '../Touchable';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { nickname } = useProfile();
  const { email } = useAccount();
  const photoUri = useProfilePhotoUri();
  const isPremium = useIsPremium();
  return (
    <Touchable onPress={() => navigation.navigate('Profile')}>
      <SurfaceCard style={styles.card}>
        <Avatar name={nickname} photoUri={photoUri} size={48} />
        <View style={[layout.fill, layout.spreadRow]}>
          <View style={styles.identity}>
            <AppText variant="label">{nickname ?? t('settings.profile.addNickname')}</AppText>
            <AppText variant="footnote" color="textMuted" numberOfLines={1}>
              {email ?? t('settings.profile.edit')}
            </AppText>
          </View>
          {isPremium && <Badge tone="accent" label={t('settings.tiers.premium')} />}
        </View>
        <ChevronRight size={18} color={colors.borderStrong} />
      </SurfaceCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
});
