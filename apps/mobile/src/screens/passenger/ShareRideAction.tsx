import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { showToast } from '../../components/toasts';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { ActionTile } from './ActionTile';

/** The first tap shares the link. While the link is active, a tap offers to resend or revoke it. */
export function ShareRideAction() {
  const { t } = useTranslation();
  const { externalApps } = useDeviceServices();
  const { createShareLink, revokeShareLink } = useAppClient();
  const shareUrl = useAppState((state) => state.shareUrl);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function shareLink() {
    const url = shareUrl ?? (await createShareLink());
    await externalApps.openShareSheet(t('passenger.live.shareMessage', { url }));
    setIsSheetOpen(false);
  }

  async function revokeLink() {
    await revokeShareLink();
    setIsSheetOpen(false);
    showToast(t('passenger.live.sharingStopped'));
  }

  return (
    <>
      <ActionTile
        icon="share-variant-outline"
        label={t('passenger.live.share')}
        isActive={shareUrl !== null}
        onPress={shareUrl ? () => setIsSheetOpen(true) : shareLink}
      />
      {isSheetOpen && (
        <ModalSheet title={t('passenger.live.sharing')} onClose={() => setIsSheetOpen(false)}>
          <AppText color="onSurfaceVariant">{t('passenger.live.sharingMessage')}</AppText>
          <Button
            label={t('passenger.live.shareAgain')}
            icon="share-variant-outline"
            onPress={shareLink}
          />
          <Button
            label={t('passenger.live.stopSharing')}
            variant="dangerSecondary"
            onPress={revokeLink}
          />
        </ModalSheet>
      )}
    </>
  );
}
