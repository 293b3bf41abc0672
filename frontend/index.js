import { registerRootComponent } from 'expo';
import { App } from './App';
import { createServices } from './services/createServices';
import { createAppStore } from './stores/createAppStore';

// The store starts outside React, because notification actions and background tasks run without a view.
const appStore = createAppStore(createServices());
appStore.actions.startApp();

registerRootComponent(() => <App appStore={appStore} />);
