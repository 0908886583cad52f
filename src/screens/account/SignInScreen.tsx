import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppleSignInButton } from '../../components/Account/AppleSignInButton';
import { EmailPrivacyNote } from '../../components/Account/EmailPrivacyNote';
import { SignInAppBar } from '../../components/Account/SignInAppBar';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StepLayout } from '../../components/Onboarding/StepLayout';
import { TextField } from '../../components/TextField';
import { parseEmailAddress } from '../../domain/emailAddress';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useSignInCompletion, type SignInOrigin } from '../../hooks/useSignInCompletion';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { requestEmailCode } from '../../services/account/signIn';
import { useAccount } from '../../store/authStore';

type SignInScreenProps = StaticScreenProps<{ origin: SignInOrigin } | undefined>;

export function SignInScreen({ route }: SignInScreenProps): ReactElement {
  const origin = route.params?.origin ?? 'app';
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { appleSignIn } = useServices();
  const previousEmail = useAccount().email ?? '';
  const [emailInput, setEmailInput] = useState(previousEmail);
  const [isInputInvalid, setIsInputInvalid] = useState(false);
  const codeRequest = useAccountMutation(requestEmailCode);
  const completeSignIn = useSignInCompletion(origin, 1);
  const requestErrorMessage = codeRequest.error && describeError(t, codeRequest.error);

  function handleInputChange(text: string): void {
    setEmailInput(text);
    setIsInputInvalid(false);
  }

  function submitEmail(): void {
    const email = parseEmailAddress(emailInput);
    setIsInputInvalid(email === null);
    if (email === null || codeRequest.isPending) {
      return;
    }
    // The next screen's KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    const routeName = origin === 'app' ? 'EmailCode' : 'EmailCodeStep';
    codeRequest.mutate(
      { email, language },
      { onSuccess: () => navigation.navigate(routeName, { email, origin }) },
    );
  }

  return (
    <StepLayout
      header={<SignInAppBar origin={origin} />}
      title={t(`account.signIn.${origin}.title`)}
      description={t(`account.signIn.${origin}.description`)}
      footer={
        <Button
          label={t('account.signIn.sendCode')}
          isDisabled={!isOnline}
          isPending={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      {!isOnline && <OfflineBanner message={t('account.signIn.offline')} />}
      <TextField
        label={t('account.signIn.emailLabel')}
        placeholder="name@example.com"
        defaultValue={previousEmail}
        errorMessage={isInputInvalid ? t('account.signIn.invalidEmail') : requestErrorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleInputChange}
        onSubmitEditing={submitEmail}
      />
      <EmailPrivacyNote />
      {appleSignIn.isSupported && <AppleSignInButton onSignedIn={completeSignIn} />}
    </StepLayout>
  );
}
