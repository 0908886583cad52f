import { useState, type ReactElement } from 'react';
import type { SubjectId } from '../../domain/catalog';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useOwnCardForm } from '../../hooks/useOwnCardForm';
import { useTranslation } from '../../hooks/useTranslation';
import { createOwnCards } from '../../services/ownCards';
import { showSnackbar } from '../../store/snackbarStore';
import { ButtonRow } from '../ButtonRow';
import { AppBar, ScreenContainer } from '../Screen';
import { DiscardGuard } from '../DiscardGuard';
import { OwnCardFields } from './OwnCardFields';

export function NewCardEditor({ subjectId }: { subjectId: SubjectId }): ReactElement {
  const { t } = useTranslation();
  const form = useOwnCardForm({ subjectId, front: '', back: '' });
  const creation = useLocalMutation(createOwnCards);
  const [isDone, setIsDone] = useState(false);
  useGoBackWhen(isDone);

  const saveCard = (onSaved: () => void): void =>
    form.submitCard(card =>
      creation.mutate([card], {
        onSuccess: () => {
          showSnackbar(t('ownCards.added', { count: 1 }));
          onSaved();
        },
      }),
    );
  const isPending = creation.isPending || isDone;

  return (
    <ScreenContainer
      header={<AppBar title={t('ownCards.newCard')} />}
      footer={
        <ButtonRow
          secondary={{
            label: t('ownCards.saveAndAdd'),
            isDisabled: isPending,
            onPress: () => saveCard(form.resetText),
          }}
          primary={{
            label: t('common.save'),
            isPending,
            onPress: () => saveCard(() => setIsDone(true)),
          }}
        />
      }
    >
      <OwnCardFields form={form} />
      <DiscardGuard hasChanges={form.hasTextChanges && !isDone} />
    </ScreenContainer>
  );
}
