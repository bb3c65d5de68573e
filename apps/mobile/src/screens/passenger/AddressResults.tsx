import { apiRoutes, type Address } from '@pertinho/shared';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { useApiQuery } from '../../hooks/apiHooks';
import { useDebouncedText } from '../../hooks/useDebouncedText';

const KIND_ICONS = {
  houseNumber: 'home-outline',
  street: 'road-variant',
  neighbourhood: 'home-group',
  pointOfInterest: 'map-marker-outline',
} as const;

export function AddressResults({
  text,
  onSelect,
}: {
  text: string;
  onSelect: (address: Address) => void;
}) {
  const { t } = useTranslation();
  const query = useApiQuery(
    apiRoutes.searchAddresses,
    { query: { text: useDebouncedText(text) } },
    { placeholderData: keepPreviousData },
  );

  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        tone="neutral"
        title={t('passenger.search.emptyTitle')}
        message={t('passenger.search.emptyMessage')}
      />
    );
  }
  return (
    <QueryContent query={query}>
      {(results) =>
        results.map(({ kind, ...address }, index) => (
          <ListRow
            key={index}
            icon={KIND_ICONS[kind]}
            title={address.label}
            subtitle={address.detail}
            onPress={() => onSelect(address)}
          />
        ))
      }
    </QueryContent>
  );
}
