import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppClient } from '../../hooks/AppClientContext';
import type { ScreenProps } from '../../navigation/types';
import { CityPicker } from '../common/CityPicker';
import { useCitySelection } from '../common/useCitySelection';
import { AuthHeading } from './AuthHeading';

export function CityScreen({ route }: ScreenProps<'City'>) {
  const { t } = useTranslation();
  const { registerUser } = useAppClient();
  const selection = useCitySelection();
  const { cityId } = selection;

  return (
    <Screen
      header={<TopBar variant="gradient" />}
      footer={
        <Button
          label={t('auth.city.submit')}
          isDisabled={!cityId}
          onPress={() => cityId && registerUser({ ...route.params, cityId })}
        />
      }
    >
      <AuthHeading title={t('auth.city.title')} subtitle={t('auth.city.subtitle')} />
      <CityPicker selection={selection} userRole={route.params.role} />
    </Screen>
  );
}
