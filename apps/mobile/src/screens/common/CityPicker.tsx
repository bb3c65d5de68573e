import type { City, PartyRole } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LocationPermissionDialog } from '../../components/LocationPermissionDialog';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import type { RadioOption } from '../../components/RadioGroup';
import { RadioTiles } from '../../components/RadioTiles';
import { formatCity } from '../../formatting/names';
import type { useCitySelection } from './useCitySelection';

interface CityPickerProps {
  selection: ReturnType<typeof useCitySelection>;
  userRole: PartyRole;
}

export function CityPicker({ selection, userRole }: CityPickerProps) {
  const { t } = useTranslation();
  const [isAskingPermission, setIsAskingPermission] = useState(false);
  const { query } = selection;

  function createOption(city: City): RadioOption<string> {
    const isLocated = city.id === selection.locatedCityId;
    return {
      value: city.id,
      label: formatCity(city),
      description: isLocated ? t('account.city.current') : undefined,
      icon: isLocated ? 'map-marker-radius' : 'home-city-outline',
    };
  }

  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('account.city.emptyTitle')}
        message={t('account.city.emptyMessage')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {(cities) => (
        <>
          {selection.isOutsideServiceArea && (
            <Notice
              icon="map-marker-off-outline"
              title={t('account.city.unservedTitle')}
              message={t('account.city.unservedMessage')}
            />
          )}
          {!selection.hasLocationPermission && (
            <Button
              variant="primaryText"
              icon="crosshairs-gps"
              label={t('account.city.useLocation')}
              onPress={() => setIsAskingPermission(true)}
            />
          )}
          <RadioTiles
            label={t('account.city.label')}
            options={cities.map(createOption)}
            value={selection.cityId}
            onChange={selection.selectCity}
          />
          {isAskingPermission && (
            <LocationPermissionDialog
              purpose={userRole}
              introduction={t('account.city.locationUse')}
              onClose={() => setIsAskingPermission(false)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
