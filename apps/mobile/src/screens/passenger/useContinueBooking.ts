import { useNavigation } from '@react-navigation/native';
import type { BookingDraft } from './bookingDraft';

/** Returns a function that opens the quote of a complete draft, and the search for any other. */
export function useContinueBooking() {
  const navigation = useNavigation();
  return ({ pickup, destination }: BookingDraft) => {
    if (pickup && destination) navigation.navigate('Quote', { pickup, destination });
    else navigation.navigate('AddressSearch', { pickup, destination }, { pop: true });
  };
}
