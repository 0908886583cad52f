import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { usePermission } from '../../hooks/queries/usePermission';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSetting } from '../../hooks/useSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { changeProfilePhoto, removeProfilePhoto } from '../../services/profilePhoto';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { PermissionBanner } from './PermissionBanner';
import { SettingsSection } from './SettingsSection';

export function PhotoSection(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const hasPhoto = useSetting('photoFileName') !== null;
  const permission = usePermission('camera').data;
  const photoChange = useLocalMutation(changeProfilePhoto);
  const photoRemoval = useLocalMutation(removeProfilePhoto);
  // Android reports a refusal only in the result of a request.
  const isCameraDenied =
    permission === 'denied' || (permission !== 'granted' && photoChange.data === 'denied');
  return (
    <SettingsSection title={t('settings.photo.title')}>
      <ListRow
        icon={Images}
        title={t('settings.photo.library')}
        onPress={() => photoChange.mutate('library')}
      />
      <View>
        <ListRow
          icon={Camera}
          title={t('settings.photo.camera')}
          value={isCameraDenied && isCompact ? t('settings.permissionNeeded') : undefined}
          trailing={
            isCameraDenied && !isCompact ? (
              <Badge tone="warning" label={t('settings.permissionNeeded')} />
            ) : null
          }
          onPress={() => photoChange.mutate('camera')}
        />
        {isCameraDenied && <PermissionBanner message={t('settings.photo.cameraDenied')} />}
      </View>
      {hasPhoto && (
        <ListRow icon={Trash} title={t('settings.photo.remove')} onPress={photoRemoval.mutate} />
      )}
    </SettingsSection>
  );
}
