import { type ComponentType, createElement, type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Returns a screen whose module is evaluated when it first opens. `React.lazy` would hold its
 * Suspense fallback for 300 ms, although a phone loads the module within a frame.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let cachedScreen: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props): ReactElement | null {
    const [screen, setScreen] = useState(() => cachedScreen);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      loadScreen().then((loadedScreen) => {
        cachedScreen = loadedScreen;
        setScreen(() => loadedScreen);
      }, showBoundary);
    }, [showBoundary]);

    return screen ? createElement(screen, props) : null;
  };
}
