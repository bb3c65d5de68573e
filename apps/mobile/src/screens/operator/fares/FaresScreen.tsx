import { apiRoutes, categorySchema, type City } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { RadioTiles } from '../../../components/RadioTiles';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatCity } from '../../../formatting/names';
import { useApiQuery } from '../../../hooks/apiHooks';
import { OperatorTopBar } from '../OperatorTopBar';
import { FareRuleCard } from './FareRuleCard';

function CityFareRules({ city }: { city: City }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(apiRoutes.listFareRules, { params: { cityId: city.id } });

  return (
    <QueryContent query={query}>
      {(rules) => (
        <>
          {!rules.some((rule) => rule.active) && (
            <Notice message={t('operator.fares.noActiveRule', { city: city.name })} />
          )}
          {categorySchema.options.map((category) => {
            const rule = rules.find((candidate) => candidate.category === category);
            return (
              <FareRuleCard
                key={category}
                category={category}
                rule={rule}
                onPress={() => navigation.navigate('FareRule', { city, category, rule })}
              />
            );
          })}
        </>
      )}
    </QueryContent>
  );
}

function FareSettings({ cities }: { cities: City[] }) {
  const { t } = useTranslation();
  const [cityId, setCityId] = useState<string>();
  const [isSelectingCity, setIsSelectingCity] = useState(false);
  const city = cities.find(({ id }) => id === cityId) ?? cities[0];
  if (!city) {
    return (
      <EmptyState
        icon="home-city-outline"
        title={t('operator.fares.noCityTitle')}
        message={t('operator.fares.noCityMessage')}
      />
    );
  }

  function selectCity(selectedCityId: string) {
    setCityId(selectedCityId);
    setIsSelectingCity(false);
  }

  return (
    <>
      {cities.length === 1 ? (
        <SectionLabel>{formatCity(city)}</SectionLabel>
      ) : (
        <Card>
          <ListRow
            icon="home-city-outline"
            title={formatCity(city)}
            subtitle={t('account.city.change')}
            onPress={() => setIsSelectingCity(true)}
          />
        </Card>
      )}
      <CityFareRules city={city} />
      {isSelectingCity && (
        <ModalSheet title={t('account.city.change')} onClose={() => setIsSelectingCity(false)}>
          <RadioTiles
            label={t('account.city.label')}
            options={cities.map((option) => ({ value: option.id, label: formatCity(option) }))}
            value={city.id}
            onChange={selectCity}
          />
        </ModalSheet>
      )}
    </>
  );
}

export function FaresScreen() {
  const { t } = useTranslation();
  const query = useApiQuery(apiRoutes.listCities);

  return (
    <Screen header={<OperatorTopBar title={t('common.drawer.fares')} />}>
      <QueryContent query={query}>{(cities) => <FareSettings cities={cities} />}</QueryContent>
    </Screen>
  );
}
