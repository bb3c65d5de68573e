import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { formatCountdown } from '../../formatting/quantities';
import { useNowMs } from '../../hooks/useNowMs';

interface ResendCodeProps {
  resendAtMs: number;
  onResend: () => Promise<void>;
}

export function ResendCode({ resendAtMs, onResend }: ResendCodeProps) {
  const { t } = useTranslation();
  const remainingS = (resendAtMs - useNowMs()) / 1000;
  if (remainingS <= 0)
    return <Button variant="primaryText" label={t('auth.code.resend')} onPress={onResend} />;

  return (
    <AppText color="onSurfaceVariant" align="center">
      {t('auth.code.resendIn')}{' '}
      <AppText variant="figureSmall" color="onSurfaceVariant">
        {formatCountdown(remainingS)}
      </AppText>
    </AppText>
  );
}
