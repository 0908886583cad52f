import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTranslation } from '../../hooks/useTranslation';
import type { ChallengeState } from '../../store/challengeStore';
import { ErrorView } from '../ErrorView';
import { LoadingPlaceholder, PlaceholderCard, PlaceholderList } from '../LoadingPlaceholder';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { StateView } from '../StateView';

interface ChallengeStatusViewProps {
  challenge: ChallengeState;
  onClose: () => void;
}

/** The loading, error and empty states of a run. */
export function ChallengeStatusView({
  challenge,
  onClose,
}: ChallengeStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = challenge;
  useHardwareBack(onClose);
  return (
    <ScreenContainer header={<AppBar title={t('challenge.title')} onClose={onClose} />}>
      <ScreenScroll>
        {status === 'loading' && (
          <LoadingPlaceholder>
            <PlaceholderCard bodyHeight={220} />
            <PlaceholderList rowCount={4} />
          </LoadingPlaceholder>
        )}
        {status === 'loadFailed' && <ErrorView onRetry={challenge.showNextQuestion} />}
        {status === 'noQuestions' && (
          <StateView
            artwork="empty"
            title={t('challenge.noQuestions.title')}
            message={t('challenge.noQuestions.message')}
            action={{ label: t('challenge.noQuestions.action'), onPress: navigation.goBack }}
          />
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
