import { useRef, useState, type ReactElement } from 'react';
import { parseDisplayName, type LengthRange } from '../../domain/displayName';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface NameFormProps {
  label: string;
  initialName?: string;
  lengthRange: LengthRange;
  submitLabel: string;
  isPending: boolean;
  /** Why the latest submission failed. */
  errorMessage: string | null;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (name: string) => void;
}

/** One name field and its submit button. `onSubmit` receives only a valid, normalized name. */
export function NameForm({
  label,
  initialName = '',
  lengthRange,
  submitLabel,
  isPending,
  errorMessage,
  onDirtyChange,
  onSubmit,
}: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const textRef = useRef(initialName);
  const [isInvalid, setIsInvalid] = useState(false);
  const changeText = (text: string): void => {
    textRef.current = text;
    // Ending a composition also reports a change, which must not clear the error that it caused.
    setIsInvalid(wasInvalid => wasInvalid && parseDisplayName(text, lengthRange) === null);
    onDirtyChange(text !== initialName);
  };
  const submitName = (): void => {
    const name = parseDisplayName(textRef.current, lengthRange);
    setIsInvalid(name === null);
    if (name !== null && !isPending) {
      onSubmit(name);
    }
  };
  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        label={label}
        defaultValue={initialName}
        placeholder={t('settings.name.lengthHint', { ...lengthRange })}
        errorMessage={isInvalid ? t('settings.name.lengthError', { ...lengthRange }) : errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} isPending={isPending} onPress={submitName} />
    </>
  );
}
