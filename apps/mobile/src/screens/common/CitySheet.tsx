import type { PartyRole } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { showToast } from '../../components/toasts';
import { useAppClient } from '../../hooks/AppClientContext';
import { useUser } from '../../hooks/UserContext';
import { CityPicker } from './CityPicker';
import { useCitySelection } from './useCitySelection';

export function CitySheet({ userRole, onClose }: { userRole: PartyRole; onClose: () => void }) {
  const { t } = useTranslation();
  const { city } = useUser();
  const { updateProfile } = useAppClient();
  const selection = useCitySelection(city?.id);

  async function saveCity() {
    await updateProfile({ cityId: selection.cityId });
    showToast(t('account.city.saved'));
    onClose();
  }

  return (
    <ModalSheet
      title={t('account.city.change')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={selection.cityId === city?.id}
          onPress={saveCity}
        />
      }
    >
      <CityPicker selection={selection} userRole={userRole} />
    </ModalSheet>
  );
}
