import { formatCpf, photoKindSchema, type DriverProfile, type PhotoKind } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { colors, radii, spacing } from '../../../themes';
import { DetailRow } from '../accounts/DetailRow';
import { VehicleRow } from './VehicleRow';

function PhotoThumbnail({
  kind,
  url,
  onPress,
}: {
  kind: PhotoKind;
  url: string;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const source = usePhotoSource(url);
  const label = t(`operator.drivers.photo.${kind}`);

  return (
    <Card
      aria-label={t('operator.drivers.enlargePhoto', { photo: label })}
      style={styles.thumbnail}
      onPress={onPress}
    >
      <View style={styles.photo}>
        <Icon name="image-outline" size={28} color="inactive" />
        {/* A document must not stay in the disk cache of the operator's phone. */}
        <Image source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      </View>
      <Row gap={2} style={styles.caption}>
        <Icon name="magnify-plus-outline" size={16} color="primary" />
        <AppText variant="pill">{label}</AppText>
      </Row>
    </Card>
  );
}

export function DriverDocuments({ name, profile }: { name: string; profile: DriverProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel>{t('operator.drivers.documents')}</SectionLabel>
      <Row gap={spacing.small}>
        {photoKindSchema.options.map((kind) => (
          <PhotoThumbnail
            key={kind}
            kind={kind}
            url={profile[`${kind}Photo`].url}
            onPress={() => navigation.navigate('DriverPhotos', { name, profile, kind })}
          />
        ))}
      </Row>
      <Card>
        <DetailRow label={t('operator.drivers.cpf')} value={formatCpf(profile.cpf)} />
        <DetailRow label={t('operator.drivers.licenceNumber')} value={profile.licenceNumber} />
        <Divider />
        <VehicleRow vehicle={profile.vehicle} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, gap: 0, padding: 0, overflow: 'hidden', borderRadius: radii.button },
  photo: {
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  caption: { justifyContent: 'center', paddingVertical: spacing.small },
});
