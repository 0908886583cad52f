import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { FormSheet } from '../../components/FormSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { NicknameForm } from '../../components/Settings/NicknameForm';
import { PhotoSection } from '../../components/Settings/PhotoSection';
import { useProfilePhotoUri } from '../../hooks/useProfilePhotoUri';
import { useTranslation } from '../../hooks/useTranslation';
import { useProfile } from '../../store/learnerStore';

function NicknameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <FormSheet title={t('settings.profile.nicknameTitle')} isDirty={isDirty} onClose={onClose}>
      <NicknameForm submitLabel={t('common.save')} onDirtyChange={setIsDirty} onSaved={onClose} />
    </FormSheet>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useProfile();
  const photoUri = useProfilePhotoUri();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScreenContainer header={<AppBar title={t('settings.profile.title')} />}>
      <ScreenScroll>
        <View style={styles.avatar}>
          <Avatar name={nickname} photoUri={photoUri} size={112} />
        </View>
        <ListCard>
          <ListRow
            icon={UserRound}
            title={t('settings.profile.nickname')}
            value={nickname ?? t('settings.notSet')}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
        <PhotoSection />
        <AppText variant="footnote" color="textMuted" align="center">
          {t('settings.photo.privacy')}
        </AppText>
      </ScreenScroll>
      {isSheetOpen && <NicknameSheet onClose={() => setIsSheetOpen(false)} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', paddingVertical: 12 } });
