import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppTheme } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface SearchFieldProps {
  query: string;
  autoFocus: boolean;
  onChange: (query: string) => void;
}

export function SearchField({ query, autoFocus, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const clearQuery = (): void => {
    onChange('');
    inputRef.current?.clear();
    inputRef.current?.focus();
  };
  return (
    <TextField
      isLabelHidden
      ref={inputRef}
      label={t('library.search')}
      placeholder={t('library.searchPlaceholder')}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      onChangeText={onChange}
      leading={<Search size={20} color={colors.textMuted} />}
      trailing={
        query !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common.clearText')}
            variant="plain"
            color="textMuted"
            onPress={clearQuery}
          />
        )
      }
    />
  );
}
