import { StackActions, useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { useAccount } from '../../store/authStore';
import { layout } from '../../theme/layout';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { StateView } from '../StateView';
import { TapGuard } from '../TapGuard';

export function PurchaseConfirmation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useAccount().status === 'guest';
  const footer = isGuest ? (
    <>
      <Button
        label={t('paywall.addEmail.action')}
        onPress={() => navigation.dispatch(StackActions.replace('SignIn'))}
      />
      <Button variant="text" label={t('paywall.notNow')} onPress={navigation.goBack} />
    </>
  ) : (
    <Button label={t('common.continue')} onPress={navigation.goBack} />
  );
  return (
    <TapGuard style={layout.fill}>
      <ScreenContainer header={<AppBar onClose={navigation.goBack} />} footer={footer}>
        <ScreenScroll>
          <StateView
            artwork="premium"
            title={t('paywall.active.title')}
            message={t('paywall.active.message')}
          />
          {isGuest && (
            <ListCard>
              <ListRow
                icon={Mail}
                tone="info"
                title={t('paywall.addEmail.title')}
                subtitle={t('paywall.addEmail.message')}
              />
            </ListCard>
          )}
        </ScreenScroll>
      </ScreenContainer>
    </TapGuard>
  );
}
