import { formatCents, type Offer } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FigureTile } from '../../components/FigureTile';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { PAYMENT_METHOD_ICONS } from '../../components/rideIcons';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { formatRating } from '../../formatting/quantities';
import { useNowMs } from '../../hooks/useNowMs';

const COUNTDOWN_INTERVAL_MS = 250;

function PassengerRatingPill({ rating }: { rating: number | null }) {
  const { t } = useTranslation();
  if (rating === null) return <Pill label={t('driver.offer.unratedPassenger')} />;

  const label = t('driver.offer.passengerRating', { rating: formatRating(rating) });
  return <Pill tone="warning" icon="star" label={label} />;
}

/** The fare and terms of an offer, and the countdown to its expiry on the server's clock. */
export function OfferHeader({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const durationMs = offer.expiresAtMs - offer.sentAtMs;
  const nowMs = Math.max(useNowMs(COUNTDOWN_INTERVAL_MS), offer.sentAtMs);
  const remainingMs = Math.max(0, offer.expiresAtMs - nowMs);
  const remainingS = Math.ceil(remainingMs / 1000);

  return (
    <>
      <Row>
        <View style={styles.terms}>
          <SectionLabel>
            {`${t('driver.offer.title')} · ${t(`common.category.${offer.category}`)}`}
          </SectionLabel>
          <AppText
            variant="figureHero"
            color="onPrimaryContainer"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatCents(offer.estimatedFareCents)}
          </AppText>
          <Row gap={6} style={styles.pills}>
            <Pill
              icon={PAYMENT_METHOD_ICONS[offer.paymentMethod]}
              label={t(`common.paymentMethod.${offer.paymentMethod}`)}
            />
            <PassengerRatingPill rating={offer.passengerRatingAvg} />
          </Row>
        </View>
        <FigureTile
          value={remainingS}
          unit={t('driver.offer.seconds')}
          accessibilityLabel={t('driver.offer.countdown', { count: remainingS })}
        />
      </Row>
      <ProgressBar label={t('driver.offer.remainingTime')} fraction={remainingMs / durationMs} />
    </>
  );
}

const styles = StyleSheet.create({
  terms: { flex: 1 },
  pills: { flexWrap: 'wrap' },
});
