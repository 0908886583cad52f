import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';

const RESEND_DELAY_SECONDS = 45;

/** Counts down from its mount, and then becomes a button. */
export function ResendCodeButton(props: Omit<ButtonProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers stop while the learner is in the mail app, so the ticks cannot be counted.
    const startMs = clock.getMonotonicMs();
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((clock.getMonotonicMs() - startMs) / 1000);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [clock]);

  if (remainingSeconds === 0) {
    return <Button variant="text" label={t('account.code.resend')} {...props} />;
  }
  return (
    <View style={layout.row}>
      <Clock size={16} color={colors.textMuted} />
      <AppText variant="bodySmall" color="textMuted">
        {t('account.code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
      </AppText>
    </View>
  );
}
