import { formatPhone, type Account, type Approval } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { RatingPill } from '../../../components/RatingPill';
import { Row } from '../../../components/Row';
import { formatCity } from '../../../formatting/names';
import type { Tone } from '../../../themes';
import { CallButton } from '../CallButton';
import { AccountStatusPills } from './AccountStatusPills';

const APPROVAL_TONES: Record<Approval, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
};

export function AccountHeader({ account: { user, driverProfile } }: { account: Account }) {
  const { t } = useTranslation();
  const approval = driverProfile?.approval;

  return (
    <Card variant="dark">
      <Row>
        <Avatar user={user} size={52} />
        <View style={styles.identity}>
          <AppText role="heading" variant="title" color="inverseOnSurface">
            {user.name}
          </AppText>
          <AppText variant="figureSmall" color="inverseOnSurfaceVariant" selectable>
            {formatPhone(user.phone)}
          </AppText>
        </View>
        <CallButton name={user.name} phone={user.phone} />
      </Row>
      <Row gap={6} style={styles.pills}>
        <AccountStatusPills user={user} />
        {approval && (
          <Pill
            tone={APPROVAL_TONES[approval]}
            label={t(`operator.drivers.approval.${approval}`)}
          />
        )}
        {user.role !== 'operator' && <RatingPill rating={user.ratingAvg} />}
        <Pill label={user.city ? formatCity(user.city) : t('operator.subtitle')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ identity: { flex: 1, gap: 2 }, pills: { flexWrap: 'wrap' } });
