import type { Position, Ride } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppClient } from '../../hooks/AppClientContext';
import { spacing } from '../../themes';
import { CancelRideSheet } from '../ride/CancelRideSheet';
import { NavigationSheet } from './NavigationSheet';
import { useIsInputLocked } from './useIsInputLocked';

const COMMANDS_BY_STATUS = {
  accepted: 'arrive',
  driver_arrived: 'start',
  in_progress: 'finish',
} as const;

export interface ActiveRideProps {
  ride: Ride;
  status: keyof typeof COMMANDS_BY_STATUS;
}

export function ActiveRideActions({
  ride,
  status,
  target,
}: ActiveRideProps & { target: Position }) {
  const { t } = useTranslation();
  const { sendRideCommand } = useAppClient();
  const { playHaptic } = useDeviceServices();
  const [openSheet, setOpenSheet] = useState<'navigation' | 'cancellation' | null>(null);
  const isLocked = useIsInputLocked(status);

  function advanceRide() {
    playHaptic('success');
    return sendRideCommand({ type: COMMANDS_BY_STATUS[status] });
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <Row gap={10} style={styles.buttons}>
        <Button
          variant="secondary"
          icon="navigation-variant"
          label={t('driver.ride.navigate')}
          style={styles.navigate}
          onPress={() => setOpenSheet('navigation')}
        />
        <Button
          size="large"
          label={t(`driver.ride.${status}.action`)}
          isDisabled={isLocked}
          style={styles.advance}
          onPress={advanceRide}
        />
      </Row>
      <Button
        variant="dangerText"
        label={t('driver.ride.cancel')}
        style={styles.cancel}
        onPress={() => setOpenSheet('cancellation')}
      />
      {openSheet === 'navigation' && <NavigationSheet target={target} onClose={closeSheet} />}
      {openSheet === 'cancellation' && <CancelRideSheet ride={ride} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  navigate: { minWidth: '38%' },
  advance: { flex: 1 },
  cancel: { marginTop: -spacing.tiny, marginBottom: -spacing.small },
});
