import { range } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ErrorMessage } from '../ErrorMessage';

export const CODE_LENGTH = 6;

type CodeType = 'numeric' | 'alphanumeric';

const IGNORED_CHARACTERS: Record<CodeType, RegExp> = { numeric: /\D/g, alphanumeric: /[^a-z\d]/gi };

const KEYBOARD_PROPS: Record<CodeType, TextInputProps> = {
  numeric: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  // The email layout opens in Latin letters, even where the keyboard was left in Hangul.
  alphanumeric: { inputMode: 'email', autoComplete: 'off', autoCapitalize: 'characters' },
};

interface CodeFieldProps {
  /** For screen readers. */
  label: string;
  type?: CodeType;
  errorMessage?: string | null;
  /** Receives the code in upper case, after each edit. */
  onChange: (code: string) => void;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

/** One invisible input over six cells, focused on mount. A new `key` empties the field. */
export function CodeField({
  label,
  type = 'numeric',
  errorMessage,
  onChange,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useAppTheme();
  // Kept in the typed case: Android keyboards repeat characters when `value` changes their case.
  const [code, setCode] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  // `maxLength` would truncate a pasted " 123 456" before its spaces are removed.
  function handleTextChange(text: string): void {
    const nextCode = text.replace(IGNORED_CHARACTERS[type], '').slice(0, CODE_LENGTH);
    setCode(nextCode);
    onChange(nextCode.toUpperCase());
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {range(CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                layout.center,
                styles.cell,
                errorMessage ? styles.invalidCell : index === focusedIndex && styles.focusedCell,
              ]}
            >
              <AppText variant="titleLarge" weight="bold" maxFontSizeMultiplier={1.3}>
                {code.charAt(index).toUpperCase()}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...KEYBOARD_PROPS[type]}
          autoFocus
          caretHidden
          aria-label={label}
          value={code}
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onChangeText={handleTextChange}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 12 },
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    height: 60,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderWidth: 1.5, borderColor: colors.danger },
  focusedCell: {
    borderWidth: 2,
    borderColor: colors.actionPrimary,
    boxShadow: `0 0 0 3px ${colors.accent}`,
  },
  // iOS sends no touch to a view whose opacity is 0.01 or less. The minimal fontSize makes every
  // tap put the caret after the last character.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
