import { apiRoutes, type Address } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useApiQuery } from '../../hooks/apiHooks';

interface RecentDestinationsProps {
  maxCount?: number;
  onSelect: (address: Address) => void;
}

/** A shortcut, so it shows nothing while it loads or when it fails. */
export function RecentDestinations({ maxCount, onSelect }: RecentDestinationsProps) {
  const { t } = useTranslation();
  const { data: addresses = [] } = useApiQuery(apiRoutes.listRecentDestinations);
  if (addresses.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('passenger.search.recent')}</SectionLabel>
      {addresses.slice(0, maxCount).map((address, index) => (
        <ListRow
          key={index}
          icon="history"
          title={address.label}
          subtitle={address.detail}
          onPress={() => onSelect(address)}
        />
      ))}
    </>
  );
}
