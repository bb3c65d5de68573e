import type {
  Category,
  City,
  DriverProfile,
  FareRule,
  PartyRole,
  PhotoKind,
} from '@pertinho/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BookingDraft, PinPickerParams } from '../screens/passenger/bookingDraft';

type AuthParamList = {
  Phone: undefined;
  Code: { phone: string; resendAtMs: number };
  Role: undefined;
  City: { role: PartyRole; name: string };
};

type CommonParamList = {
  Profile: undefined;
  Suspended: undefined;
};

/** The screens that both a passenger and a driver have. `Home` also shows the current ride. */
type PartyParamList = {
  Home: undefined;
  Chat: { rideId: string } | undefined;
  History: undefined;
  RideDetails: { rideId: string };
  TrustedContacts: undefined;
};

type PassengerParamList = {
  AddressSearch: BookingDraft;
  PinPicker: PinPickerParams;
  Quote: Required<BookingDraft>;
};

type DriverParamList = {
  DriverApplication: undefined;
};

type OperatorParamList = {
  Alerts: undefined;
  AlertDetails: { alertId: string };
  ActiveRides: undefined;
  RideReview: { rideId: string };
  Drivers: undefined;
  DriverPhotos: { name: string; profile: DriverProfile; kind: PhotoKind };
  Fares: undefined;
  FareRule: { city: City; category: Category; rule: FareRule | undefined };
  Accounts: undefined;
  Account: { userId: string };
};

export type RootStackParamList = AuthParamList &
  CommonParamList &
  PartyParamList &
  DriverParamList &
  PassengerParamList &
  OperatorParamList;

type ScreenName = keyof RootStackParamList;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootStackParamList, Name>;

export type ScreenNameWithoutParams = {
  [Name in ScreenName]: undefined extends RootStackParamList[Name] ? Name : never;
}[ScreenName];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- It types `useNavigation()`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
