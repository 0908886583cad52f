import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

export function EmailPrivacyNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon={ShieldCheck}
        tone="success"
        title={t('account.signIn.privacyTitle')}
        subtitle={t('account.signIn.privacyMessage')}
      />
    </ListCard>
  );
}
