import CircleX from 'lucide-react-native/icons/circle-x';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface BlankFieldProps {
  hasText: boolean;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  /** Receives the field's whole text, including a syllable that is still being composed. */
  onSubmit: (text: string) => void;
}

/** The field is uncontrolled, so give each showing of a card its own `key`. */
export function BlankField({
  hasText,
  autoFocus,
  onChangeText,
  onSubmit,
}: BlankFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const clearText = (): void => {
    inputRef.current?.clear();
    onChangeText('');
  };
  return (
    <TextField
      ref={inputRef}
      label={t('question.blankLabel')}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={onChangeText}
      onSubmitEditing={({ nativeEvent: { text } }) => text.trim() !== '' && onSubmit(text)}
      trailing={
        hasText && (
          <IconButton
            variant="plain"
            color="textMuted"
            icon={CircleX}
            label={t('common.clearText')}
            onPress={clearText}
          />
        )
      }
    />
  );
}
