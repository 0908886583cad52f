import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CardAnnotations } from '../../domain/cardAnnotations';
import type { Card } from '../../domain/catalog';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { setCardFlag, type CardFlagChange } from '../../services/cardAnnotations';
import { ErrorMessage } from '../ErrorMessage';
import { ListRow } from '../ListRow';

interface CardActionMenuProps {
  card: Card;
  annotations: CardAnnotations;
  onOpenForm: (form: 'note' | 'report') => void;
  onEditCard: () => void;
  onDone: (message: string) => void;
}

export function CardActionMenu({
  card,
  annotations,
  onOpenForm,
  onEditCard,
  onDone,
}: CardActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const flagUpdate = useLocalMutation(setCardFlag);
  const { note, isBookmarked, isSuspended } = annotations;
  const setFlag = (kind: CardFlagChange['kind'], isSet: boolean, message: string): void =>
    flagUpdate.mutate({ cardId: card.id, kind, isSet }, { onSuccess: () => onDone(message) });

  return (
    <View>
      <ListRow
        icon={StickyNote}
        tone="accentSubtle"
        title={t(note === null ? 'cardActions.addNote' : 'cardActions.editNote')}
        subtitle={t('cardActions.noteDescription')}
        onPress={() => onOpenForm('note')}
      />
      {isBookmarked ? (
        <ListRow
          icon={BookmarkX}
          tone="info"
          title={t('cardActions.removeBookmark')}
          trailing={false}
          onPress={() => setFlag('bookmark', false, t('cardActions.bookmarkRemoved'))}
        />
      ) : (
        <ListRow
          icon={Bookmark}
          tone="info"
          title={t('cardActions.bookmark')}
          trailing={false}
          onPress={() => setFlag('bookmark', true, t('cardActions.bookmarked'))}
        />
      )}
      {isSuspended ? (
        <ListRow
          icon={CirclePlay}
          tone="success"
          title={t('cardActions.resume')}
          trailing={false}
          onPress={() => setFlag('suspension', false, t('cardActions.resumed'))}
        />
      ) : (
        <ListRow
          icon={CirclePause}
          tone="warning"
          title={t('cardActions.suspend')}
          subtitle={t('cardActions.suspendDescription')}
          trailing={false}
          onPress={() => setFlag('suspension', true, t('cardActions.suspended'))}
        />
      )}
      {card.theoryId === null ? (
        <ListRow
          icon={Pencil}
          tone="neutral"
          title={t('cardActions.editCard')}
          onPress={onEditCard}
        />
      ) : (
        <ListRow
          icon={Flag}
          tone="danger"
          title={t('cardActions.report.title')}
          onPress={() => onOpenForm('report')}
        />
      )}
      {flagUpdate.isError && <ErrorMessage message={t('common.actionFailed')} />}
    </View>
  );
}
