import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MAX_NOTE_LENGTH, type CardAnnotations } from '../../domain/cardAnnotations';
import type { Card } from '../../domain/catalog';
import { useCardAnnotations } from '../../hooks/queries/useCardAnnotations';
import { useTranslation } from '../../hooks/useTranslation';
import { saveNote } from '../../services/cardAnnotations';
import { showSnackbar } from '../../store/snackbarStore';
import { FormSheet } from '../FormSheet';
import { PlaceholderList } from '../LoadingPlaceholder';
import { QueryView } from '../QueryView';
import { CardActionMenu } from './CardActionMenu';
import { ReportForm } from './ReportForm';
import { TextEntryForm } from './TextEntryForm';

export function CardActionsSheet({
  card,
  onClose,
}: {
  card: Card;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const annotationsQuery = useCardAnnotations(card.id);
  const [form, setForm] = useState<'note' | 'report' | null>(null);
  const [isDirty, setIsDirty] = useState(false);

  function finishAction(message: string): void {
    onClose();
    showSnackbar(message);
  }

  function openCardEditor(): void {
    onClose();
    navigation.navigate('OwnCardEditor', { cardId: card.id });
  }

  function renderContent(annotations: CardAnnotations): ReactElement {
    switch (form) {
      case 'note':
        return (
          <TextEntryForm
            autoFocus
            label={t('cardActions.note.label')}
            initialText={annotations.note ?? ''}
            maxLength={MAX_NOTE_LENGTH}
            submitLabel={t('common.save')}
            doneMessage={t('cardActions.note.saved')}
            saveText={(services, text) => saveNote(services, card.id, text)}
            onDirtyChange={setIsDirty}
            onDone={finishAction}
          />
        );
      case 'report':
        return <ReportForm cardId={card.id} onDirtyChange={setIsDirty} onDone={finishAction} />;
      case null:
        return (
          <CardActionMenu
            card={card}
            annotations={annotations}
            onOpenForm={setForm}
            onEditCard={openCardEditor}
            onDone={finishAction}
          />
        );
    }
  }

  return (
    <FormSheet
      title={t(form === null ? 'cardActions.title' : `cardActions.${form}.title`)}
      isDirty={isDirty}
      onClose={onClose}
    >
      <QueryView query={annotationsQuery} placeholder={<PlaceholderList rowCount={4} />}>
        {renderContent}
      </QueryView>
    </FormSheet>
  );
}
