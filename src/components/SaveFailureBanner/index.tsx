import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { InlineBanner } from '../InlineBanner';

export function SaveFailureBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const message = t('review.saveFailed');
  // iOS ignores the banner's aria-live.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <InlineBanner
      tone="danger"
      message={message}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
