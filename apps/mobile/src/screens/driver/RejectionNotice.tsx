import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppState } from '../../hooks/useAppState';

/** The operator's reason, for as long as the application is rejected. */
export function RejectionNotice() {
  const { t } = useTranslation();
  const profile = useAppState((state) => state.driverProfile);
  if (profile?.approval !== 'rejected' || !profile.rejectReason) return null;

  return (
    <Notice
      tone="error"
      title={t('driver.approval.rejected.reason')}
      message={profile.rejectReason}
    />
  );
}
