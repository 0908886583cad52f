import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useTranslation } from '../../hooks/useTranslation';
import type { Services } from '../../services/services';
import { Button } from '../Button';
import { TextField } from '../TextField';

export interface SheetFormProps {
  onDirtyChange: (isDirty: boolean) => void;
  /** `message` confirms the action to the learner. */
  onDone: (message: string) => void;
}

interface TextEntryFormProps extends SheetFormProps {
  label: string;
  initialText: string;
  maxLength: number;
  submitLabel: string;
  doneMessage: string;
  autoFocus?: boolean;
  saveText: (services: Services, text: string) => Promise<void>;
}

export function TextEntryForm({
  label,
  initialText,
  maxLength,
  submitLabel,
  doneMessage,
  autoFocus,
  saveText,
  onDirtyChange,
  onDone,
  children,
}: PropsWithChildren<TextEntryFormProps>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const submission = useLocalMutation(saveText);
  const isTooLong = text.length > maxLength;
  const saveError = submission.isError ? t('common.actionFailed') : null;
  return (
    <>
      {children}
      <TextField
        multiline
        autoFocus={autoFocus}
        label={label}
        defaultValue={initialText}
        errorMessage={
          isTooLong ? t('cardActions.tooLong', { max: maxLength, count: text.length }) : saveError
        }
        onChangeText={newText => {
          setText(newText);
          onDirtyChange(newText !== initialText);
        }}
      />
      <Button
        label={submitLabel}
        isDisabled={isTooLong}
        isPending={submission.isPending}
        onPress={() => submission.mutate(text, { onSuccess: () => onDone(doneMessage) })}
      />
    </>
  );
}
