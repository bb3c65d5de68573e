import { MAX_SEARCH_TEXT_LENGTH, type Leg } from '@pertinho/shared';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Input } from '../../components/Input';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useUserCity } from '../../hooks/useUserCity';
import { useOwnPosition } from '../../map/useOwnPosition';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../themes';
import { AddressResults } from './AddressResults';
import { getAutomaticPickup, isAddress, type BookingDraft } from './bookingDraft';
import { RecentDestinations } from './RecentDestinations';
import { useContinueBooking } from './useContinueBooking';

export function AddressSearchScreen({
  navigation,
  route: { params },
}: ScreenProps<'AddressSearch'>) {
  const { t } = useTranslation();
  const city = useUserCity();
  const continueBooking = useContinueBooking();
  const automaticPickup = getAutomaticPickup(useOwnPosition());
  const chosenPickup = params.pickup && isAddress(params.pickup) ? params.pickup : undefined;
  const draft = { ...params, pickup: chosenPickup ?? automaticPickup ?? params.pickup };

  const destinationInput = useRef<TextInput>(null);
  // `text` is null until the user types, and the field then shows its chosen address.
  const [{ field, text }, setSearch] = useState<{ field: Leg; text: string | null }>({
    field: params.pickup ? 'destination' : 'pickup',
    text: null,
  });
  const searchText = text?.trim();

  useEffect(() => {
    if (params.pickup && !params.destination) destinationInput.current?.focus();
  }, [params.pickup, params.destination]);

  function updateDraft(changes: BookingDraft) {
    setSearch({ field: 'destination', text: null });
    navigation.setParams(changes);
    continueBooking({ ...draft, ...changes });
  }

  function getInputProps(inputField: Leg, chosenText = '') {
    return {
      label: t(`common.${inputField}`),
      value: (inputField === field ? text : null) ?? chosenText,
      autoFocus: inputField === field,
      autoCorrect: false,
      selectTextOnFocus: true,
      maxLength: MAX_SEARCH_TEXT_LENGTH,
      enterKeyHint: 'search' as const,
      onFocus: () => inputField !== field && setSearch({ field: inputField, text: null }),
      onChangeText: (typedText: string) => setSearch({ field: inputField, text: typedText }),
    };
  }

  const header = (
    <>
      <TopBar title={t('passenger.search.title')} />
      <View style={styles.fields}>
        <Input
          {...getInputProps(
            'pickup',
            chosenPickup?.label ?? (draft.pickup && t('passenger.search.currentLocation')),
          )}
          icon="record-circle-outline"
          placeholder={t('passenger.search.pickupPlaceholder')}
        />
        <Input
          {...getInputProps('destination', draft.destination?.label)}
          ref={destinationInput}
          icon="magnify"
          placeholder={t('passenger.home.whereTo')}
        />
      </View>
    </>
  );

  return (
    <Screen header={header}>
      {searchText ? (
        <AddressResults
          text={searchText}
          onSelect={(address) => updateDraft({ [field]: address })}
        />
      ) : null}
      {!searchText && field === 'pickup' && automaticPickup && (
        <ListRow
          icon="crosshairs-gps"
          tone="success"
          title={t('passenger.home.enableLocation')}
          onPress={() => updateDraft({ pickup: automaticPickup })}
        />
      )}
      <ListRow
        icon="map-marker-radius-outline"
        tone="success"
        title={t('passenger.search.chooseOnMap')}
        onPress={() => {
          const initialPosition = draft[field] ?? draft.pickup ?? city.center;
          navigation.navigate('PinPicker', { draft, field, initialPosition });
        }}
      />
      {!searchText && (
        <RecentDestinations onSelect={(address) => updateDraft({ [field]: address })} />
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {searchText
          ? t('passenger.search.dataCredit')
          : t('passenger.search.hint', { city: city.name })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingBottom: spacing.small },
});
