import type { Vehicle } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { LicencePlate } from '../../../components/LicencePlate';
import { ListRow } from '../../../components/ListRow';
import { formatVehicle } from '../../../formatting/names';

export function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={formatVehicle(vehicle)}
      subtitle={[t(`common.category.${vehicle.category}`), vehicle.colour, vehicle.year].join(
        ' · ',
      )}
      trailing={<LicencePlate plate={vehicle.plate} />}
    />
  );
}
