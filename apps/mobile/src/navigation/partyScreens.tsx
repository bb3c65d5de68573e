import { ProfileScreen } from '../screens/common/ProfileScreen';
import { TrustedContactsScreen } from '../screens/common/TrustedContactsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { RideDetailsScreen } from '../screens/history/RideDetailsScreen';
import { ChatScreen } from '../screens/ride/ChatScreen';
import { Stack } from './stack';

/** The screens of both passengers and drivers. A navigator accepts no custom component as a child. */
export const PARTY_SCREENS = (
  <>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="RideDetails" component={RideDetailsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
  </>
);
