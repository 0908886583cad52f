import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountSwitchDialog } from '../../components/Account/AccountSwitchDialog';
import { EmailPrivacyNote } from '../../components/Account/EmailPrivacyNote';
import { ResendCodeButton } from '../../components/Account/ResendCodeButton';
import { SignInAppBar } from '../../components/Account/SignInAppBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { StepLayout } from '../../components/Onboarding/StepLayout';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { useSignInCompletion, type SignInOrigin } from '../../hooks/useSignInCompletion';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import {
  requestEmailCode,
  signInWithEmail,
  type VerifiedSignIn,
} from '../../services/account/signIn';
import { showSnackbar } from '../../store/snackbarStore';
import { layout } from '../../theme/layout';

type EmailCodeScreenProps = StaticScreenProps<{ email: string; origin: SignInOrigin }>;

export function EmailCodeScreen({ route }: EmailCodeScreenProps): ReactElement {
  const { email, origin } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const [enteredCode, setEnteredCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verification = useAccountMutation(signInWithEmail);
  const codeRequest = useAccountMutation(requestEmailCode);
  const completeSignIn = useSignInCompletion(origin, 2);
  const error = verification.error ?? codeRequest.error;
  // A code works once, so a second submission would fail after the first has succeeded.
  const isSubmitted = verification.isPending || verification.isSuccess;

  function handleVerification(signIn: VerifiedSignIn): void {
    if (!signIn.needsConfirmation) {
      completeSignIn(signIn);
    }
  }

  function verifyCode(code: string): void {
    if (code.length === CODE_LENGTH && !isSubmitted) {
      verification.mutate({ email, code }, { onSuccess: handleVerification });
    }
  }

  function handleCodeChange(code: string): void {
    if (code === enteredCode) {
      return;
    }
    setEnteredCode(code);
    if (error) {
      verification.reset();
      codeRequest.reset();
    }
    verifyCode(code);
  }

  function handleResendSuccess(): void {
    setEnteredCode('');
    setResendCount(count => count + 1);
    showSnackbar(t('account.code.resent'));
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate({ email, language }, { onSuccess: handleResendSuccess });
  }

  return (
    <StepLayout
      header={<SignInAppBar origin={origin} />}
      title={t('account.code.title')}
      description={
        <>
          {`${t('account.code.description')}\n`}
          <AppText weight="bold">{email}</AppText>
        </>
      }
      footer={
        <Button
          label={t(origin === 'app' ? 'account.code.verify' : 'account.code.verifyAndStart')}
          isDisabled={enteredCode.length < CODE_LENGTH}
          isPending={isSubmitted}
          onPress={() => verifyCode(enteredCode)}
        />
      }
    >
      <CodeField
        key={resendCount}
        label={t('account.code.label')}
        errorMessage={error && describeError(t, error)}
        onChange={handleCodeChange}
      />
      <View style={layout.spreadRow}>
        <ResendCodeButton
          key={resendCount}
          isDisabled={isSubmitted}
          isPending={codeRequest.isPending}
          onPress={resendCode}
          style={styles.link}
        />
        <Button
          variant="text"
          label={t('account.code.changeEmail')}
          isDisabled={isSubmitted}
          onPress={navigation.goBack}
          style={styles.link}
        />
      </View>
      <EmailPrivacyNote />
      {verification.data?.needsConfirmation && (
        <AccountSwitchDialog
          signIn={verification.data}
          onSignedIn={completeSignIn}
          onDecline={navigation.goBack}
        />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0 } });
