import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { CardActionsButton } from '../../components/CardActions/CardActionsButton';
import { CardHistory } from '../../components/CardDetail/CardHistory';
import { CardOverview } from '../../components/CardDetail/CardOverview';
import { ForgettingCurveCard } from '../../components/CardDetail/ForgettingCurveCard';
import { InlineBanner } from '../../components/InlineBanner';
import { PlaceholderCard } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useCardDetail } from '../../hooks/queries/useCardDetail';
import { useStartReview } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import type { CardDetail } from '../../services/cardDetail';

const PLACEHOLDER = (
  <>
    <PlaceholderCard bodyHeight={96} />
    <PlaceholderCard bodyHeight={280} />
    <PlaceholderCard bodyHeight={120} />
  </>
);

function CardDetailContent({ detail }: { detail: CardDetail }): ReactElement {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const { isSuspended } = detail.annotations;
  const reviewAction = {
    label: t('cardDetail.empty.action'),
    onPress: () => startReview({ mode: 'review', listCardIds: () => [detail.card.id] }),
  };
  return (
    <>
      {isSuspended && <InlineBanner icon={CirclePause} message={t('cardDetail.suspended')} />}
      <CardOverview detail={detail} />
      {detail.curve ? (
        <ForgettingCurveCard curve={detail.curve} />
      ) : (
        <StateView
          artwork="deck"
          title={t('cardDetail.empty.title')}
          message={t('cardDetail.empty.message')}
          action={isSuspended ? undefined : reviewAction}
        />
      )}
      {detail.history.length > 0 && <CardHistory detail={detail} />}
    </>
  );
}

export function CardDetailScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detailQuery = useCardDetail(route.params.cardId);
  const card = detailQuery.data?.card;
  const actionsButton = card && <CardActionsButton variant="surface" card={card} />;
  return (
    <ScreenContainer header={<AppBar title={t('cardDetail.title')} trailing={actionsButton} />}>
      <ScreenScroll>
        <QueryView query={detailQuery} placeholder={PLACEHOLDER}>
          {detail =>
            detail ? (
              <CardDetailContent detail={detail} />
            ) : (
              <StateView
                artwork="empty"
                title={t('cardDetail.deleted.title')}
                message={t('cardDetail.deleted.message')}
                action={{ label: t('common.done'), onPress: navigation.goBack }}
              />
            )
          }
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
