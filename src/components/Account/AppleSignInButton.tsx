import type { ReactElement } from 'react';
import { ActivityIndicator, Text } from 'react-native';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { signInWithApple, type VerifiedSignIn } from '../../services/account/signIn';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ErrorMessage } from '../ErrorMessage';
import { Touchable } from '../Touchable';
import { AccountSwitchDialog } from './AccountSwitchDialog';

interface AppleSignInButtonProps {
  onSignedIn: (signIn: VerifiedSignIn) => void;
}

export function AppleSignInButton({ onSignedIn }: AppleSignInButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { logoCharacter } = useServices().appleSignIn;
  const { mutate, reset, data, error, isPending } = useAccountMutation(signInWithApple);
  const label = t('account.signIn.apple');
  const handleVerification = (signIn: VerifiedSignIn | null): void => {
    if (signIn && !signIn.needsConfirmation) {
      onSignedIn(signIn);
    }
  };
  return (
    <>
      <AppText variant="footnote" color="textMuted" align="center">
        {t('account.signIn.or')}
      </AppText>
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => mutate(undefined, { onSuccess: handleVerification })}
        style={[layout.center, styles.button]}
      >
        {isPending ? (
          <ActivityIndicator color={styles.label.color} />
        ) : (
          <Text maxFontSizeMultiplier={1.3} style={styles.label}>
            {logoCharacter ? `${logoCharacter} ${label}` : label}
          </Text>
        )}
      </Touchable>
      {error && <ErrorMessage message={describeError(t, error)} />}
      {data?.needsConfirmation && (
        <AccountSwitchDialog signIn={data} onSignedIn={onSignedIn} onDecline={reset} />
      )}
    </>
  );
}

// Apple's guidelines allow only black and white for this button.
const useStyles = createStyleHook(({ isDark }) => ({
  button: {
    minHeight: SIZES.control,
    borderRadius: RADII.button,
    backgroundColor: isDark ? 'white' : 'black',
  },
  label: { fontSize: 20, fontWeight: '500', color: isDark ? 'black' : 'white' },
}));
