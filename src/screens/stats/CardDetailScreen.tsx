import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';

export function CardDetailScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<AppBar title={t('cardDetail.title')} />}>
      <ScreenScroll key={route.params.cardId} />
    </ScreenContainer>
  );
}
