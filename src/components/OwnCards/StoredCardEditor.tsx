import type { ReactElement } from 'react';
import type { OwnCard } from '../../domain/syncRecord';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useOwnCardForm } from '../../hooks/useOwnCardForm';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteOwnCard, updateOwnCard } from '../../services/ownCards';
import { showSnackbar } from '../../store/snackbarStore';
import { Button } from '../Button';
import { AppBar, ScreenContainer } from '../Screen';
import { DeleteCardButton } from './DeleteCardButton';
import { DiscardGuard } from '../DiscardGuard';
import { OwnCardFields } from './OwnCardFields';

interface StoredCardEditorProps {
  cardId: string;
  storedCard: OwnCard;
}

export function StoredCardEditor({ cardId, storedCard }: StoredCardEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useOwnCardForm(storedCard);
  const update = useLocalMutation(async (services, card: OwnCard) => {
    await updateOwnCard(services, cardId, card);
    showSnackbar(t('ownCards.saved'));
  });
  const deletion = useLocalMutation(async services => {
    await deleteOwnCard(services, cardId);
    showSnackbar(t('ownCards.delete.done'));
  });
  const isDone = update.isSuccess || deletion.isSuccess;
  const hasChanges = form.hasTextChanges || form.card.subjectId !== storedCard.subjectId;
  useGoBackWhen(isDone);

  return (
    <ScreenContainer
      header={
        <AppBar
          title={t('ownCards.editCard')}
          trailing={<DeleteCardButton onConfirm={deletion.mutate} />}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isPending={update.isPending || deletion.isPending || isDone}
          onPress={() => form.submitCard(update.mutate)}
        />
      }
    >
      <OwnCardFields form={form} />
      <DiscardGuard hasChanges={hasChanges && !isDone} />
    </ScreenContainer>
  );
}
