import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ImportPreview } from '../../components/OwnCards/ImportPreview';
import { PasteForm } from '../../components/OwnCards/PasteForm';
import { SUBJECT_IDS, type SubjectId } from '../../domain/catalog';
import type { OwnCard } from '../../domain/syncRecord';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportRequest, ImportRow } from '../../services/cardImport';
import { createOwnCards } from '../../services/ownCards';
import { showSnackbar } from '../../store/snackbarStore';

export function CardImportScreen({
  route,
}: StaticScreenProps<{ subjectId?: SubjectId }>): ReactElement {
  const { subjectId = SUBJECT_IDS[0] } = route.params;
  const { t } = useTranslation();
  const [request, setRequest] = useState<ImportRequest>({ subjectId, text: '' });
  const [rows, setRows] = useState<ImportRow[] | null>(null);
  const creation = useLocalMutation(async (services, cards: OwnCard[]) => {
    await createOwnCards(services, cards);
    showSnackbar(t('ownCards.added', { count: cards.length }));
  });
  useGoBackWhen(creation.isSuccess);

  return (
    <>
      {rows === null ? (
        <PasteForm
          request={request}
          onChange={changes => setRequest({ ...request, ...changes })}
          onPreview={setRows}
        />
      ) : (
        <ImportPreview
          rows={rows}
          isPending={creation.isPending || creation.isSuccess}
          onEdit={() => setRows(null)}
          onImport={creation.mutate}
        />
      )}
      <DiscardGuard hasChanges={request.text.trim() !== '' && !creation.isSuccess} />
    </>
  );
}
