import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { formatTime } from '../../formatting/dates';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { useUserCity } from '../../hooks/useUserCity';
import { selectEmergencyStatus, selectIsDisconnected } from '../../store/statusSelectors';

/** Says whether the user's alert is queued or delivered. Renders nothing without an alert. */
export function EmergencyNotice() {
  const { t } = useTranslation();
  const { stopEmergencyLink } = useAppClient();
  const { timeZone } = useUserCity();
  const status = useAppState(selectEmergencyStatus);
  const isDisconnected = useAppState(selectIsDisconnected);
  const emergency = useAppState((state) => state.emergency);
  const contactCount = useAppState((state) => state.trustedContacts.length);

  if (status === 'queued') {
    const recipients = t('ride.emergency.recipients', { count: contactCount });
    const message = t(`ride.emergency.${isDisconnected ? 'queued' : 'sending'}`, { recipients });
    return <Notice icon="clock-outline" message={message} />;
  }
  if (!emergency) return null;

  const recipients = t('ride.emergency.recipients', { count: emergency.notifiedContactCount });
  return (
    <Notice
      tone="success"
      icon="shield-check-outline"
      title={t('ride.emergency.delivered', { recipients })}
      message={t('ride.emergency.linkActive', {
        time: formatTime(emergency.linkExpiresAtMs, timeZone),
      })}
      action={{ label: t('ride.emergency.stopLink'), onPress: stopEmergencyLink }}
    />
  );
}
