import { registerRootComponent } from 'expo';
import { App } from '../frontend/App';
import { createServices } from '../frontend/services/createServices';
import { createAppStore } from '../frontend/stores/createAppStore';
import { createFakes } from './fakes/createFakes';
import { DevPanel } from './panel/DevPanel';

const fakes = createFakes();
// The real adapters are built on the fake clock and HTTP client.
const services = { ...createServices(fakes), ...fakes };
const appStore = createAppStore(services);
appStore.actions.startApp();

registerRootComponent(() => (
  <App appStore={appStore}>
    <DevPanel services={services} />
  </App>
));
