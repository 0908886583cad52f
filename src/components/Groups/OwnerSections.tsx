import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import {
  removeGroupMember,
  renameGroup,
  replaceInviteCode,
  type Group,
  type GroupRanking,
} from '../../services/groups';
import { FormSheet } from '../FormSheet';
import { ListCard } from '../ListCard';
import { SettingsSection } from '../Settings/SettingsSection';
import { GroupActionRow } from './GroupActionRow';
import { GroupNameForm } from './GroupNameForm';
import { OnlineRow } from './OnlineRow';

function RenameSheet({ group, onClose }: { group: Group; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <FormSheet title={t('groups.settings.rename')} isDirty={isDirty} onClose={onClose}>
      <GroupNameForm
        initialName={group.name}
        submitLabel={t('common.save')}
        saveName={(services, name) => renameGroup(services, group.id, name)}
        onDirtyChange={setIsDirty}
        onSuccess={onClose}
      />
    </FormSheet>
  );
}

export function OwnerSections({
  ranking: { group, members },
}: {
  ranking: GroupRanking;
}): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const otherMembers = members
    .filter(member => !member.isSelf)
    .map(({ memberId, nickname }) => ({ memberId, name: nickname || t('groups.unnamedMember') }));
  return (
    <>
      <ListCard>
        <OnlineRow
          icon={Pencil}
          title={t('groups.settings.rename')}
          subtitle={group.name}
          onPress={() => setIsRenaming(true)}
        />
        <GroupActionRow
          action="replaceCode"
          name={group.name}
          value={group.inviteCode}
          runAction={services => replaceInviteCode(services, group.id)}
        />
      </ListCard>
      {otherMembers.length > 0 && (
        <SettingsSection title={t('groups.settings.members')}>
          {otherMembers.map(({ memberId, name }) => (
            <GroupActionRow
              key={memberId}
              action="removeMember"
              name={name}
              title={name}
              value={t('groups.settings.remove')}
              runAction={services => removeGroupMember(services, group.id, memberId)}
            />
          ))}
        </SettingsSection>
      )}
      {isRenaming && <RenameSheet group={group} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
