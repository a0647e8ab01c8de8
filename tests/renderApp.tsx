import { act, render } from '@testing-library/react-native';

import { createDevServices, type DevOptions } from '@dev/createDevServices';
import { seedLibrary } from '@dev/seedLibrary';
import { App } from '@/App';
import { getAppStores } from '@/stores/appStores';

/** Renders the whole app on fakes. `options` are the dev entry's query parameters. */
export async function renderApp(options: DevOptions = {}, services = createDevServices(options)) {
  const initialState = await seedLibrary(services, options);
  const stores = getAppStores(services);
  const view = render(<App services={services} initialState={initialState} />);
  await act(() => stores.startup.getState().start());
  return { ...view, services, stores };
}
