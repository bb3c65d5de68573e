import { ProfileScreen } from '../screens/common/ProfileScreen';
import { AccountScreen } from '../screens/operator/accounts/AccountScreen';
import { AccountsScreen } from '../screens/operator/accounts/AccountsScreen';
import { AlertDetailsScreen } from '../screens/operator/alerts/AlertDetailsScreen';
import { AlertsScreen } from '../screens/operator/alerts/AlertsScreen';
import { DriverPhotosScreen } from '../screens/operator/drivers/DriverPhotosScreen';
import { DriversScreen } from '../screens/operator/drivers/DriversScreen';
import { FareRuleScreen } from '../screens/operator/fares/FareRuleScreen';
import { FaresScreen } from '../screens/operator/fares/FaresScreen';
import { ActiveRidesScreen } from '../screens/operator/rides/ActiveRidesScreen';
import { RideReviewScreen } from '../screens/operator/rides/RideReviewScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

// Dragging a zoomed photo must not trigger the swipe back of iOS.
const PHOTO_SCREEN_OPTIONS = { gestureEnabled: false };

export function OperatorNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="AlertDetails" component={AlertDetailsScreen} />
      <Stack.Screen name="ActiveRides" component={ActiveRidesScreen} />
      <Stack.Screen name="RideReview" component={RideReviewScreen} />
      <Stack.Screen name="Drivers" component={DriversScreen} />
      <Stack.Screen
        name="DriverPhotos"
        component={DriverPhotosScreen}
        options={PHOTO_SCREEN_OPTIONS}
      />
      <Stack.Screen name="Fares" component={FaresScreen} />
      <Stack.Screen name="FareRule" component={FareRuleScreen} />
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        getId={({ params }) => params.userId}
      />
      <Stack.Screen name="Profile" component={ProfileScreen} />
    </Stack.Navigator>
  );
}
