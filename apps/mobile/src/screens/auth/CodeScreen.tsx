import { SIGN_IN_CODE_LENGTH, formatPhone } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ApiError, getErrorMessage, isRefusal } from '../../api/apiError';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toasts';
import { TopBar } from '../../components/TopBar';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAction } from '../../hooks/apiHooks';
import { useAppClient } from '../../hooks/AppClientContext';
import type { ScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../themes';
import { AuthHeading } from './AuthHeading';
import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { useCodeRequest } from './useCodeRequest';

function VerificationError({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const count = error instanceof ApiError ? error.details.remainingAttemptCount : undefined;

  return (
    <Notice
      message={count ? `${message} ${t('auth.code.remainingAttempts', { count })}` : message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { phone, resendAtMs } = route.params;
  const { t } = useTranslation();
  const { signIn, getNowMs } = useAppClient();
  const { playHaptic } = useDeviceServices();
  const requestCode = useCodeRequest();
  const [code, setCode] = useState('');
  const verification = useAction(signIn, { onError: handleError });

  function handleError(error: unknown) {
    playHaptic('error');
    // After a network failure the code may still be right, so it stays for a retry.
    if (!isRefusal(error)) return;
    setCode('');
    const { retryAfterS } = error.details;
    if (retryAfterS) navigation.setParams({ resendAtMs: getNowMs() + retryAfterS * 1000 });
  }

  function changeCode(typedCode: string) {
    if (verification.isPending || typedCode === code) return;
    setCode(typedCode);
    if (typedCode.length === SIGN_IN_CODE_LENGTH) verification.mutate({ phone, code: typedCode });
  }

  async function resendCode() {
    navigation.setParams({ resendAtMs: await requestCode(phone) });
    setCode('');
    verification.reset();
    showToast(t('auth.code.resent'));
  }

  return (
    <Screen header={<TopBar variant="gradient" />}>
      <AuthHeading title={t('auth.code.title')} subtitle={t('auth.code.sentTo')} />
      <Pressable
        role="button"
        aria-label={t('auth.code.changePhone', { phone: formatPhone(phone) })}
        onPress={() => navigation.goBack()}
        style={({ pressed }) => [styles.phone, pressed && styles.pressed]}
      >
        <AppText variant="figure">{formatPhone(phone)}</AppText>
        <Icon name="pencil-outline" size={18} color="primary" />
      </Pressable>
      <CodeInput code={code} onChange={changeCode} />
      <View style={styles.status}>
        {verification.error && (
          <VerificationError
            error={verification.error}
            onRetry={
              code.length === SIGN_IN_CODE_LENGTH
                ? () => verification.mutate({ phone, code })
                : undefined
            }
          />
        )}
        {verification.isPending ? (
          <LoadingState message={t('auth.code.verifying')} />
        ) : (
          <ResendCode key={resendAtMs} resendAtMs={resendAtMs} onResend={resendCode} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  phone: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    marginTop: -spacing.section,
  },
  pressed: { opacity: 0.55 },
  status: { gap: spacing.card, paddingTop: spacing.small },
});
