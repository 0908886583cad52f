import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import type { CodeSheetProps } from '../../hooks/useCheckout';
import { describeError } from '../../i18n/errorDescriptions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { ErrorMessage } from '../ErrorMessage';
import { FormSheet } from '../FormSheet';
import { TextField } from '../TextField';

export function ActivationCodeSheet({
  product,
  redeemCode,
  onFinish,
}: CodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const shopVisit = useAccountMutation(({ operatingSystem }) =>
    operatingSystem.openUrl(product.purchaseUrl),
  );
  const redemption = useAccountMutation(() => redeemCode(code));

  function changeCode(text: string): void {
    setCode(text.trim());
    setErrorMessage(null);
  }

  function submitCode(): void {
    setErrorMessage(code === '' ? t('paywall.code.required') : null);
    if (code !== '' && !redemption.isPending) {
      redemption.mutate(undefined, {
        onSuccess: onFinish,
        onError: error => setErrorMessage(describeError(t, error)),
      });
    }
  }

  // A request in flight may use up the code, so its result is awaited.
  function cancelPurchase(): void {
    if (!redemption.isPending) {
      onFinish('cancelled');
    }
  }

  return (
    <FormSheet title={t('paywall.code.title')} isDirty={code !== ''} onClose={cancelPurchase}>
      <AppText variant="bodySmall" color="textMuted">
        {t('paywall.code.message')}
      </AppText>
      <Button
        variant="outline"
        icon={ExternalLink}
        label={t('paywall.code.get')}
        onPress={shopVisit.mutate}
      />
      {shopVisit.isError && (
        <ErrorMessage message={t('paywall.code.shopFailed', { url: product.purchaseUrl })} />
      )}
      <Divider />
      <TextField
        label={t('paywall.code.label')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        submitBehavior="submit"
        errorMessage={errorMessage}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <Button
        label={t('paywall.code.redeem')}
        isPending={redemption.isPending}
        onPress={submitCode}
      />
    </FormSheet>
  );
}
