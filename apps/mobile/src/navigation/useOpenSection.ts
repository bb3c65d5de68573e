import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScreenNameWithoutParams } from './types';

/**
 * Returns a function that shows a screen directly above the role's first screen, so that going back
 * always leads there.
 */
export function useOpenSection() {
  const navigation = useNavigation();

  return useCallback(
    (screenName: ScreenNameWithoutParams) => {
      navigation.dispatch((state) => {
        // A route that keeps its key stays mounted.
        const keptRoutes = state.routes
          .filter((route, index) => index === 0 || route.name === screenName)
          .map(({ key, name, params }) => ({ key, name, params }));
        const isMounted = keptRoutes.some((route) => route.name === screenName);
        const routes = isMounted ? keptRoutes : [...keptRoutes, { name: screenName }];
        return CommonActions.reset({ index: routes.length - 1, routes });
      });
    },
    [navigation],
  );
}
