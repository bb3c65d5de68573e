import { formatCpf, photoKindSchema } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { SegmentedFilter } from '../../../components/SegmentedFilter';
import { formatVehicle } from '../../../formatting/names';
import type { ScreenProps } from '../../../navigation/types';
import { OperatorTopBar } from '../OperatorTopBar';
import { ZoomablePhoto } from './ZoomablePhoto';

export function DriverPhotosScreen({ navigation, route }: ScreenProps<'DriverPhotos'>) {
  const { t } = useTranslation();
  const { name, profile, kind } = route.params;
  const { vehicle } = profile;
  const detailsToCompare = {
    face: [name],
    licence: [
      `${t('operator.drivers.cpf')} ${formatCpf(profile.cpf)}`,
      `${t('operator.drivers.licenceNumberShort')}\u00A0${profile.licenceNumber}`,
    ],
    vehicle: [vehicle.plate, formatVehicle(vehicle), vehicle.colour],
  };

  const footer = (
    <>
      <AppText variant="figureSmall" align="center">
        {detailsToCompare[kind].join(' · ')}
      </AppText>
      <SegmentedFilter
        options={photoKindSchema.options.map((value) => ({
          value,
          label: t(`operator.drivers.photo.${value}`),
        }))}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
      />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('operator.drivers.zoomHint')}
      </AppText>
    </>
  );

  return (
    <Screen header={<OperatorTopBar title={name} />} footer={footer} isScrollable={false}>
      <ZoomablePhoto
        key={kind}
        url={profile[`${kind}Photo`].url}
        label={t(`operator.drivers.photo.${kind}`)}
      />
    </Screen>
  );
}
