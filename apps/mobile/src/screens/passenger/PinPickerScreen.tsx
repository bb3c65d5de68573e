import { apiRoutes } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { MapSheet } from '../../components/MapSheet';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { TopBar } from '../../components/TopBar';
import { useApiQuery } from '../../hooks/apiHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PinPickerMap } from '../../map/PinPickerMap';
import { useOwnPosition } from '../../map/useOwnPosition';
import type { ScreenProps } from '../../navigation/types';
import { useContinueBooking } from './useContinueBooking';

export function PinPickerScreen({ route }: ScreenProps<'PinPicker'>) {
  const { draft, field, initialPosition } = route.params;
  const { t } = useTranslation();
  const continueBooking = useContinueBooking();
  const ownPosition = useOwnPosition();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [{ lat, lng }, setPosition] = useState(initialPosition);
  const [isMoving, setIsMoving] = useState(false);
  const { data, error, refetch } = useApiQuery(apiRoutes.reverseGeocode, { query: { lat, lng } });
  const address = isMoving ? undefined : data;
  useAnnouncement(address?.label);

  return (
    <View style={StyleSheet.absoluteFill}>
      <PinPickerMap
        initialPosition={initialPosition}
        ownPosition={ownPosition}
        bottomInset={sheetHeight}
        onPositionChange={setPosition}
        onMovingChange={setIsMoving}
      />
      <TopBar variant="floating" />
      <MapSheet
        onHeightChange={setSheetHeight}
        footer={
          <Button
            label={t('passenger.pin.confirm')}
            isDisabled={!address}
            onPress={() => continueBooking({ ...draft, [field]: address })}
          />
        }
      >
        <SectionLabel>{t(`passenger.pin.${field}`)}</SectionLabel>
        {error && !isMoving ? (
          <Notice message={error.message} action={{ label: t('common.retry'), onPress: refetch }} />
        ) : (
          <ListRow
            icon="map-marker"
            tone="success"
            title={address?.label ?? t('passenger.pin.locating')}
            subtitle={address?.detail}
          />
        )}
      </MapSheet>
    </View>
  );
}
