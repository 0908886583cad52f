import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { InlineBanner } from '../InlineBanner';

export function CardNote({ note }: { note: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineBanner
      tone="accentSubtle"
      icon={StickyNote}
      title={t('cardActions.note.title')}
      message={note}
    />
  );
}
