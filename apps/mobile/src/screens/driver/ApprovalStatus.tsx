import type { Vehicle } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LicencePlate } from '../../components/LicencePlate';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatVehicle } from '../../formatting/names';
import { AvailabilityCard } from './AvailabilityCard';
import { DriverTopBar } from './DriverTopBar';
import { RejectionNotice } from './RejectionNotice';
import { StatusHeading } from './StatusHeading';

const APPEARANCES = {
  pending: { icon: 'account-clock-outline', tone: 'warning', buttonVariant: 'secondary' },
  rejected: { icon: 'account-alert-outline', tone: 'error', buttonVariant: 'primary' },
} as const;

interface ApprovalStatusProps {
  approval: keyof typeof APPEARANCES;
  vehicle: Vehicle;
}

/** The home screen of a driver whose application is pending or rejected. */
export function ApprovalStatus({ approval, vehicle }: ApprovalStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, buttonVariant } = APPEARANCES[approval];
  const vehicleDetails = [t(`common.category.${vehicle.category}`), vehicle.colour, vehicle.year];

  return (
    <Screen
      header={<DriverTopBar />}
      footer={
        <Button
          variant={buttonVariant}
          label={t(`driver.approval.${approval}.action`)}
          onPress={() => navigation.navigate('DriverApplication')}
        />
      }
    >
      <StatusHeading
        icon={icon}
        tone={tone}
        title={t(`driver.approval.${approval}.title`)}
        message={t(`driver.approval.${approval}.message`)}
      />
      {approval === 'pending' ? <AvailabilityCard /> : <RejectionNotice />}
      <Card>
        <ListRow
          title={formatVehicle(vehicle)}
          subtitle={vehicleDetails.join(' · ')}
          trailing={<LicencePlate plate={vehicle.plate} />}
        />
      </Card>
    </Screen>
  );
}
