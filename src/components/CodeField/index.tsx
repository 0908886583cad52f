import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { FONT_FAMILIES, RADII } from '../../theme/tokens';
import { ErrorMessage } from '../ErrorMessage';

export const CODE_LENGTH = 6;

const IGNORED_CHARACTERS = { numeric: /\D/g, alphanumeric: /[^a-z\d]/gi };

interface CodeFieldProps {
  /** For screen readers. */
  label: string;
  type?: 'numeric' | 'alphanumeric';
  errorMessage?: string | null;
  /** Receives the code in upper case, after each edit. */
  onChange: (code: string) => void;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

/** Six boxed characters, focused on mount. A new `key` empties the field. */
export function CodeField({
  label,
  type = 'numeric',
  errorMessage,
  onChange,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useAppTheme();
  const inputRef = useRef<OtpInputRef>(null);
  return (
    <View style={styles.field}>
      <OtpInput
        ref={inputRef}
        type={type}
        numberOfDigits={CODE_LENGTH}
        focusColor={errorMessage ? colors.danger : colors.actionPrimary}
        onTextChange={code => onChange(code.toUpperCase())}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{
          'aria-label': label,
          autoCapitalize: 'characters',
          autoCorrect: false,
          keyboardAppearance: isDark ? 'dark' : 'light',
          onSubmitEditing: onSubmit,
          // The library would truncate a pasted " 123 456", and then refuse it for its spaces.
          maxLength: undefined,
          onChangeText: text =>
            inputRef.current?.setValue(text.replace(IGNORED_CHARACTERS[type], '')),
          // The email layout opens in Latin letters, even where the keyboard was left in Hangul.
          ...(type === 'alphanumeric' && {
            inputMode: 'email',
            autoComplete: 'off',
            textContentType: 'none',
          }),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: errorMessage ? styles.invalidCell : styles.cell,
          focusedPinCodeContainerStyle: errorMessage ? undefined : styles.focusedCell,
          pinCodeTextStyle: styles.character,
        }}
      />
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => {
  const cell = { flex: 1, borderRadius: RADII.input, backgroundColor: colors.surface };
  return {
    field: { gap: 12 },
    cells: { gap: 8 },
    cell: { ...cell, borderColor: colors.borderStrong },
    invalidCell: { ...cell, borderWidth: 1.5, borderColor: colors.danger },
    focusedCell: { borderWidth: 2, boxShadow: `0 0 0 3px ${colors.accent}` },
    character: {
      fontFamily: FONT_FAMILIES.bold,
      fontSize: 26,
      color: colors.textPrimary,
      textTransform: 'uppercase',
    },
  };
});
