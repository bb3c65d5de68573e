import { apiRoutes, type HistoryItem, type Ride } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SectionLabel } from '../../components/SectionLabel';
import { formatDay } from '../../formatting/dates';
import { useApiList } from '../../hooks/apiHooks';
import { useAppClient } from '../../hooks/AppClientContext';
import { usePartyRole, useUser } from '../../hooks/UserContext';
import { useOpenSection } from '../../navigation/useOpenSection';
import { HistoryCard } from './HistoryCard';
import { RatingSheet } from './RatingSheet';

function EmptyHistory() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const role = usePartyRole();

  return (
    <EmptyState
      icon="map-marker-path"
      title={t('history.empty.title')}
      message={t(`history.empty.${role}`)}
      action={{ label: t(`history.empty.${role}Action`), onPress: () => openSection('Home') }}
    />
  );
}

/** The user's ended rides, newest first, under a label for each day in the city's time zone. */
export function HistoryList() {
  const { city } = useUser();
  const { getNowMs } = useAppClient();
  const query = useApiList(apiRoutes.listHistory);
  const [rideToRate, setRideToRate] = useState<Ride | null>(null);

  function formatItemDay({ ride }: HistoryItem) {
    return formatDay(ride.requestedAtMs, city?.timeZone, getNowMs());
  }

  function renderItem(item: HistoryItem, index: number) {
    const previousItem = query.items[index - 1];
    const day = formatItemDay(item);
    const isFirstOfDay = !previousItem || formatItemDay(previousItem) !== day;
    return (
      <>
        {isFirstOfDay && <SectionLabel>{day}</SectionLabel>}
        <HistoryCard item={item} onRatePress={() => setRideToRate(item.ride)} />
      </>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        getKey={({ ride }) => ride.id}
        renderItem={renderItem}
        emptyState={<EmptyHistory />}
      />
      {rideToRate && <RatingSheet ride={rideToRate} onClose={() => setRideToRate(null)} />}
    </>
  );
}
