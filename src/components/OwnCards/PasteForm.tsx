import { useState, type ReactElement } from 'react';
import { MAX_IMPORT_ROW_COUNT } from '../../domain/cardImport/pasteParser';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { previewImport, type ImportRequest, type ImportRow } from '../../services/cardImport';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { SurfaceCard } from '../SurfaceCard';
import { TextField } from '../TextField';
import { SubjectField } from './SubjectField';

const SOURCES = ['spreadsheet', 'quizlet', 'anki'] as const;

interface PasteFormProps {
  request: ImportRequest;
  onChange: (changes: Partial<ImportRequest>) => void;
  onPreview: (rows: ImportRow[]) => void;
}

export function PasteForm({ request, onChange, onPreview }: PasteFormProps): ReactElement {
  const { t } = useTranslation();
  const [initialText] = useState(request.text);
  const [problem, setProblem] = useState<'noRows' | 'tooManyRows' | null>(null);
  const preview = useLocalMutation(previewImport);
  const showRows = (rows: ImportRow[] | null): void => {
    if (rows?.length) {
      onPreview(rows);
    } else {
      setProblem(rows === null ? 'tooManyRows' : 'noRows');
    }
  };
  const changeText = (text: string): void => {
    setProblem(null);
    onChange({ text });
  };

  return (
    <ScreenContainer
      header={<AppBar title={t('ownCards.import.title')} />}
      footer={
        <Button
          label={t('ownCards.import.preview')}
          isPending={preview.isPending}
          onPress={() => preview.mutate(request, { onSuccess: showRows })}
        />
      }
    >
      <ScreenScroll>
        <SubjectField
          selectedId={request.subjectId}
          onChange={subjectId => onChange({ subjectId })}
        />
        <SurfaceCard>
          <TextField
            multiline
            label={t('ownCards.import.fieldLabel', { limit: MAX_IMPORT_ROW_COUNT })}
            placeholder={t('ownCards.import.placeholder')}
            defaultValue={initialText}
            errorMessage={
              problem && t(`ownCards.import.${problem}`, { limit: MAX_IMPORT_ROW_COUNT })
            }
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={changeText}
          />
        </SurfaceCard>
        <SectionHeader title={t('ownCards.import.sourcesTitle')} />
        <ListCard>
          {SOURCES.map(source => (
            <ListRow
              key={source}
              title={t(`ownCards.import.sources.${source}.title`)}
              subtitle={t(`ownCards.import.sources.${source}.steps`)}
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </ScreenContainer>
  );
}
