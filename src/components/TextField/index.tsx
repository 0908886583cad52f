import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { FONT_FAMILIES, RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ErrorMessage } from '../ErrorMessage';

// `value` and `maxLength` are excluded because both break a Hangul syllable that is being composed.
// Pass `defaultValue`, and validate the length on submit.
interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="footnote" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.textPrimary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.actionPrimary,
    boxShadow: `0 0 0 1px ${colors.actionPrimary}, 0 0 0 4px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 112, maxHeight: 220, paddingVertical: 14, textAlignVertical: 'top' },
}));
