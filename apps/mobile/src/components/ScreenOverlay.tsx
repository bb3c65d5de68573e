import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Overlay } from './Overlay';

/** An overlay with its screen's navigation context. It is hidden while that screen is covered. */
export function ScreenOverlay({ children, ...overlayProps }: ComponentProps<typeof Overlay>) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const route = useRoute();
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <Overlay {...overlayProps}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Overlay>
  );
}
