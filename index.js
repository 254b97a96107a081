import { registerRootComponent } from 'expo';

import { App } from 'App';
import { createServices } from 'services/createServices';
import { createAppStore } from 'store/createAppStore';

// The store is created at module scope because it registers the notification action handler,
// which Android calls without mounting the app.
const services = createServices();
const store = createAppStore(services);

registerRootComponent(() => <App services={services} store={store} />);
