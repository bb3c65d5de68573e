import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { AppFrame } from '../components/AppFrame';
import { OverlayHost } from '../components/Overlay';
import { useAppState } from '../hooks/useAppState';
import { useRefusalToast } from '../hooks/useRefusalToast';
import { UserContext } from '../hooks/UserContext';
import { StartupScreen } from '../screens/common/StartupScreen';
import type { AppState } from '../store/appStore';
import { selectRide } from '../store/rideSelectors';
import { colors } from '../themes';
import { RegistrationNavigator, SignInNavigator, SuspendedNavigator } from './AuthNavigators';
import { DrawerProvider } from './Drawer';
import { DriverNavigator } from './DriverNavigator';
import { NotificationTapHandler } from './NotificationTapHandler';
import { OperatorNavigator } from './OperatorNavigator';
import { PassengerNavigator } from './PassengerNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

const NAVIGATORS = {
  loading: StartupScreen,
  signedOut: SignInNavigator,
  registration: RegistrationNavigator,
  suspended: SuspendedNavigator,
  passenger: PassengerNavigator,
  driver: DriverNavigator,
  operator: OperatorNavigator,
};

function selectNavigatorName(state: AppState): keyof typeof NAVIGATORS {
  const { sessionStatus, user } = state;
  if (sessionStatus !== 'signedIn') return sessionStatus;
  if (!user) return 'registration';

  // A started ride keeps its screens through a suspension, up to the amount to pay.
  const rideStatus = selectRide(state)?.status;
  const hasStartedRide = rideStatus === 'in_progress' || rideStatus === 'completed';
  return user.status === 'suspended' && !hasStartedRide ? 'suspended' : user.role;
}

export function RootNavigator() {
  const navigatorName = useAppState(selectNavigatorName);
  const user = useAppState((state) => state.user);
  const Navigator = NAVIGATORS[navigatorName];
  const role = user?.role === navigatorName ? user.role : null;
  useRefusalToast();

  return (
    <UserContext value={user}>
      <NavigationContainer theme={NAVIGATION_THEME}>
        <AppFrame>
          {/* The key removes the open overlays in the same render as their user. */}
          <OverlayHost key={navigatorName}>
            <DrawerProvider>
              <Navigator />
              {role && <NotificationTapHandler role={role} />}
            </DrawerProvider>
          </OverlayHost>
        </AppFrame>
      </NavigationContainer>
    </UserContext>
  );
}
