import { createRoot } from 'react-dom/client';

import { createKeyValueStore } from '../src/adapters/keyValueStore';
import { App } from '../src/App';
import { startApplication } from '../src/application/startApplication';
import { createFakeServices } from '../test/createFakeServices';
import { Desktop } from './preview/Desktop';
import { Phone } from './preview/Phone';
import { createSimulator } from './preview/simulator';
import { loadSampleData } from './sampleData';
import { createBrowserServices } from './services/browser';
import { DateTimeDialog } from './services/DateTimeDialog';
import { createDeviceServices } from './services/device';
import { createSimulatedNotifier } from './services/notifier';
import { createPlacesServices } from './services/places';
import { createPremiumServices } from './services/premium';
import { createSyncServices } from './services/sync';

const MIN_DESKTOP_WIDTH = 720;

const root = createRoot(document.getElementById('root'));

function createPreviewServices(simulator) {
  return {
    ...createFakeServices(),
    keyValueStore: createKeyValueStore(),
    notifier: createSimulatedNotifier(simulator),
    DateTimeDialog,
    ...createDeviceServices(simulator),
    ...createBrowserServices(),
    ...createSyncServices(simulator),
    ...createPlacesServices(simulator),
    ...createPremiumServices(simulator),
  };
}

async function startPhone() {
  const simulator = createSimulator(location.search);
  const services = createPreviewServices(simulator);
  const store = startApplication(services);
  // The desktop controls and the end-to-end tests drive the phone through it.
  window.simulator = simulator;

  async function loadRequestedSampleData() {
    if (simulator.getState().needsSampleData) {
      await store.dispatch(loadSampleData());
      simulator.setState({ needsSampleData: false });
    }
  }
  simulator.watchField('needsSampleData', loadRequestedSampleData);
  await loadRequestedSampleData();

  document.documentElement.lang = simulator.getState().locale;
  root.render(
    <Phone simulator={simulator} notifier={services.notifier}>
      <App store={store} services={services} />
    </Phone>,
  );
}

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  root.render(<Desktop />);
} else {
  startPhone();
}
