import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { useLearnerStore } from '../../store/learnerStore';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tier = useLearnerStore(state => state.quota.tier);
  return (
    <ListCard>
      <ListRow
        icon={Crown}
        title={t('paywall.subscription.title')}
        value={t(`settings.tiers.${tier}`)}
        onPress={() => navigation.navigate('Subscription')}
      />
    </ListCard>
  );
}
