import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toasts';
import { TopBar } from '../../components/TopBar';
import { formatCity, formatVehicle } from '../../formatting/names';
import { useAppState } from '../../hooks/useAppState';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useAppClient } from '../../hooks/AppClientContext';
import { useUser } from '../../hooks/UserContext';
import type { ScreenProps } from '../../navigation/types';
import { selectAvailability } from '../../store/statusSelectors';
import { AccountActions } from './AccountActions';
import { CitySheet } from './CitySheet';
import { NameSheet } from './NameSheet';
import { ProfileHeader } from './ProfileHeader';
import { useHasOpenRide } from './useHasOpenRide';

type ProfileField = 'name' | 'photo' | 'city' | 'vehicle';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const user = useUser();
  const { updateProfile } = useAppClient();
  const hasOpenRide = useHasOpenRide();
  const isOnline = useAppState(selectAvailability) !== 'offline';
  const driverProfile = useAppState((state) => state.driverProfile);
  const [editedField, setEditedField] = useState<ProfileField | null>(null);
  const [unconfirmedField, setUnconfirmedField] = useState<ProfileField | null>(null);
  const upload = usePhotoUpload('face', async (photo) => {
    await updateProfile({ photoId: photo.id });
    showToast(t('account.profile.photoSaved'));
  });

  function editField(field: ProfileField) {
    const isLockable = user.role === 'driver' || field === 'city';
    if (isLockable && hasOpenRide) showToast(t('account.profile.lockedDuringRide'), 'info');
    else if (isOnline) showToast(t('account.profile.lockedWhileOnline'), 'info');
    else if (field === 'vehicle') navigation.navigate('DriverApplication');
    else if (driverProfile?.approval === 'approved' && field !== 'city') setUnconfirmedField(field);
    else setEditedField(field);
  }

  function closeEditor() {
    setEditedField(null);
  }

  return (
    <Screen
      header={
        <TopBar
          title={t('common.drawer.profile')}
          leading={navigation.canGoBack() ? 'back' : 'menu'}
        />
      }
    >
      <ProfileHeader upload={upload} onPhotoPress={() => editField('photo')} />
      <SectionLabel>{t('account.profile.detailsSection')}</SectionLabel>
      <Card>
        <ListRow
          icon="account-outline"
          title={t('account.name')}
          subtitle={user.name}
          onPress={() => editField('name')}
        />
        {user.city && (
          <>
            <Divider />
            <ListRow
              icon="home-city-outline"
              title={t('account.city.label')}
              subtitle={formatCity(user.city)}
              onPress={() => editField('city')}
            />
          </>
        )}
        {driverProfile && (
          <>
            <Divider />
            <ListRow
              icon="car-outline"
              title={t('driver.application.editTitle')}
              subtitle={`${formatVehicle(driverProfile.vehicle)} · ${driverProfile.vehicle.plate}`}
              onPress={() => editField('vehicle')}
            />
          </>
        )}
      </Card>
      <AccountActions />

      {unconfirmedField && (
        <ConfirmDialog
          icon="account-clock-outline"
          title={t('account.reapproval.title')}
          message={t('account.reapproval.message')}
          confirmLabel={t('account.reapproval.confirm')}
          onConfirm={() => setEditedField(unconfirmedField)}
          onClose={() => setUnconfirmedField(null)}
        />
      )}
      {editedField === 'name' && <NameSheet onClose={closeEditor} />}
      {editedField === 'city' && user.role !== 'operator' && (
        <CitySheet userRole={user.role} onClose={closeEditor} />
      )}
      {editedField === 'photo' && (
        <PhotoSourceSheet
          title={t('account.profile.photoTitle')}
          isSelfie
          onPick={upload.uploadImage}
          onClose={closeEditor}
        />
      )}
    </Screen>
  );
}
