import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { StackRoutes } from './stack';

interface ContainerProps {
  ref: NavigationContainerRefWithCurrent<StackRoutes>;
  linking: LinkingOptions<StackRoutes> | undefined;
}

/** Returns NavigationContainer props that store a link while signed out, and open its screen after sign-in. */
export function useDeferredLinking(linking: ContainerProps['linking'], isSignedIn: boolean): ContainerProps {
  const containerRef = useNavigationContainerRef<StackRoutes>();
  const deferredRouteRef = useRef<{ name: string; params?: object }>(undefined);

  useEffect(() => {
    const deferredRoute = deferredRouteRef.current;
    if (!isSignedIn || !deferredRoute) return;
    deferredRouteRef.current = undefined;

    const routes = containerRef.getRootState()?.routes.map(({ key, name, params }) => ({ key, name, params })) ?? [];
    // The route goes directly above Home, so that Consent stays on top at a first sign-in.
    containerRef.resetRoot({ routes: [...routes.slice(0, 1), deferredRoute, ...routes.slice(1)] });
  }, [isSignedIn, containerRef]);

  const resolvePath: typeof getStateFromPath = (path, config) => {
    const state = getStateFromPath(path, config);
    if (isSignedIn) return state;
    if (state) deferredRouteRef.current = state.routes.find(({ name }) => name !== 'Home');
    return undefined;
  };

  return { ref: containerRef, linking: linking && { ...linking, getStateFromPath: resolvePath } };
}
