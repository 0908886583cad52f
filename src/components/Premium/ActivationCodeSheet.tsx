import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import type { CodeSheetProps } from '../../hooks/useCheckout';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { ErrorMessage } from '../ErrorMessage';
import { FormSheet } from '../FormSheet';
import { TextField } from '../TextField';

function PurchaseLink({ purchaseUrl }: { purchaseUrl: string }): ReactElement {
  const { t } = useTranslation();
  const openUrlMutation = useAccountMutation(({ operatingSystem }) =>
    operatingSystem.openUrl(purchaseUrl),
  );
  return (
    <>
      <AppText variant="bodySmall" color="textMuted">
        {t('paywall.code.message')}
      </AppText>
      <Button
        variant="outline"
        icon={ExternalLink}
        label={t('paywall.code.get')}
        onPress={openUrlMutation.mutate}
      />
      {openUrlMutation.isError && (
        <ErrorMessage message={t('paywall.code.shopFailed', { url: purchaseUrl })} />
      )}
      <Divider />
    </>
  );
}

export function ActivationCodeSheet({
  purchaseUrl,
  redeemCode,
  onFinish,
}: CodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isCodeMissing, setIsCodeMissing] = useState(false);
  const redemption = useAccountMutation((_services, submittedCode: string) =>
    redeemCode(submittedCode),
  );
  const redemptionMessage =
    redemption.isError && redemption.variables === code ? describeError(t, redemption.error) : null;

  function changeCode(text: string): void {
    setCode(text.trim());
    setIsCodeMissing(false);
  }

  function submitCode(): void {
    setIsCodeMissing(code === '');
    if (code !== '' && !redemption.isPending) {
      redemption.mutate(code, { onSuccess: onFinish });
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
      {purchaseUrl !== null && <PurchaseLink purchaseUrl={purchaseUrl} />}
      <TextField
        label={t('paywall.code.label')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        submitBehavior="submit"
        errorMessage={isCodeMissing ? t('paywall.code.required') : redemptionMessage}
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
