import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { api } from './api/api';
import { DependenciesContext, type AppDependencies } from './dependencies';
import { createAppStore } from './store/createAppStore';
import { useAppFonts } from './ui/useAppFonts';

// The root layout hides it once the fonts and the persisted state are loaded.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** Overrides the link with which the system opened the app. */
  initialPath?: string;
}

export function App({ dependencies, routeContext, initialPath }: AppProps): ReactNode {
  const [{ store, persistor }] = useState(() => createAppStore(dependencies));
  const areFontsReady = useAppFonts();

  // Stops the cache's timers without persisting the emptied state.
  useEffect(
    () => () => {
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    },
    [persistor, store],
  );

  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          {areFontsReady && <ExpoRoot context={routeContext} location={initialPath} />}
        </PersistGate>
      </Provider>
    </DependenciesContext>
  );
}
