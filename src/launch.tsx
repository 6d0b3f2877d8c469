import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import { App } from './App';
import { startRuntime } from './runtime/startRuntime';
import { createStore } from './store/createStore';
import { palettes } from './theme/palettes';
import type { Adapters } from './types/adapters.types';

/** Starts the app outside React, so that warnings outlive any screen. */
export function launch(adapters: Adapters): ComponentType {
  const store = createStore(adapters);
  const started = startRuntime(store, adapters);

  return function Root() {
    const [isStarted, setStarted] = useState(false);
    useEffect(() => {
      void started.then(() => setStarted(true));
    }, []);
    return (
      <Provider store={store}>
        {isStarted ? <App /> : <View style={styles.launchScreen} />}
      </Provider>
    );
  };
}

const styles = StyleSheet.create({
  launchScreen: { flex: 1, backgroundColor: palettes.light.hero },
});
