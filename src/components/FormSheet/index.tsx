import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { BottomSheet } from '../BottomSheet';
import { InlineBanner } from '../InlineBanner';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onClose: () => void;
}

/** A BottomSheet that asks before it discards typed text. */
export function FormSheet({
  title,
  isDirty,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const { t } = useTranslation();
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  if (isCloseRequested && !isDirty) {
    setIsCloseRequested(false);
  }
  const requestClose = (): void => {
    // With the keyboard open, the top of the sheet may be scrolled out of view.
    Keyboard.dismiss();
    setIsCloseRequested(true);
    AccessibilityInfo.announceForAccessibility(t('common.discardQuestion'));
  };
  return (
    <BottomSheet title={title} onClose={isDirty ? requestClose : onClose}>
      {isCloseRequested && (
        <InlineBanner
          tone="warning"
          message={t('common.discardQuestion')}
          action={{ label: t('common.discard'), onPress: onClose }}
        />
      )}
      {children}
    </BottomSheet>
  );
}
