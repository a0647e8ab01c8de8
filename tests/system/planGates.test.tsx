import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { DevOptions } from '@dev/createDevServices';
import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { addDestination } from '@/core/document/destinations/destinations';
import { type Feature, FEATURES, hasFeature, planSchema } from '@/core/document/plans/features';
import { exportText } from '../controllerFiles';
import { pressButtons, pressElement } from '../pressElement';
import { renderApp } from '../renderApp';
import { findControl, tapControl } from '../surfaceTouches';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

interface GateCase {
  options: DevOptions;
  /** What a user does to reach the feature, on any plan. */
  tryFeature: (app: TestApp) => Promise<unknown>;
  isFeatureInUse: (app: TestApp) => unknown;
}

const EDITOR = { open: 'modular', screen: 'Editor' } as const;

async function chooseFaderOption(fieldName: RegExp, optionName: string) {
  await fireEventAsync(await findControl('Fader 1'), 'accessibilityTap');
  await pressButtons(fieldName);
  await pressElement('radio', optionName);
}

const getDraft = ({ stores }: TestApp) =>
  stores.editor.getState().histories.get(OPENED_CONTROLLER_ID)?.present;
const getDraftModule = (app: TestApp) => getDraft(app)?.pages[0]?.modules[0];
const listControllers = ({ stores }: TestApp) =>
  stores.library.getState().entries.map(({ controller }) => controller);

/** A controller that was set up on PRO has its devices on every plan. */
async function showTwoDevices({ stores }: TestApp) {
  await screen.findByText('Add device');
  const { documents } = stores.library.getState();
  const document = documents.get(OPENED_CONTROLLER_ID)!;
  const controller = addDestination(document.controller, 'midi', 'module');
  const edited = new Map(documents).set(OPENED_CONTROLLER_ID, { ...document, controller });
  await act(async () => stores.library.setState({ documents: edited }));
}

const GATE_CASES: Record<Feature, GateCase> = {
  advancedTemplates: {
    options: {},
    async tryFeature() {
      await pressButtons('New', 'DAW', 'FL Studio');
    },
    isFeatureInUse: (app) => listControllers(app)[0]?.templateId === 'flStudio',
  },
  extendedButtonMaps: {
    options: { open: 'daw' },
    tryFeature: () => tapControl('F1'),
    isFeatureInUse: ({ services }) =>
      services.midi.sentMessages.some((message) => message.join() === '144,54,127'),
  },
  sixteenStrips: {
    options: { open: 'daw', screen: 'TemplateSettings' },
    tryFeature: () => pressElement('switch', /^16 strips/),
    isFeatureInUse: (app) => listControllers(app)[0]?.destinations.length === 2,
  },
  findTrack: {
    options: { open: 'daw' },
    tryFeature: () => pressButtons('Studio Mix menu', 'Find track'),
    isFeatureInUse: () => screen.queryByText('Scan tracks'),
  },
  retroTheme: {
    options: EDITOR,
    async tryFeature() {
      await pressButtons('Default theme');
      await pressElement('radio', 'Retro');
    },
    isFeatureInUse: (app) => getDraft(app)?.themeId === 'retro',
  },
  controlStyles: {
    options: EDITOR,
    tryFeature: () => chooseFaderOption(/^Style: /, 'Ladder'),
    isFeatureInUse: (app) => getDraftModule(app)?.style === 'ladder',
  },
  multiplePages: {
    options: EDITOR,
    tryFeature: () => pressButtons('Add a page'),
    isFeatureInUse: (app) => getDraft(app)?.pages.length === 2,
  },
  synthEditing: {
    options: EDITOR,
    async tryFeature() {
      await pressButtons(/^Build by turning/);
    },
    isFeatureInUse: () => screen.queryByText('Turn a knob on your synthesizer'),
  },
  presets: {
    options: { open: 'modular', screen: 'Presets' },
    tryFeature: () => pressButtons('Store in the first free slot'),
    isFeatureInUse: () => screen.queryByLabelText('Name'),
  },
  setLists: {
    options: { open: 'modular', screen: 'SetLists' },
    tryFeature: () => pressButtons('New set list'),
    isFeatureInUse: () => screen.queryByLabelText('Name'),
  },
  osc: {
    options: EDITOR,
    tryFeature: () => chooseFaderOption(/^Type: /, 'OSC'),
    isFeatureInUse: (app) => getDraftModule(app)?.events[0]?.type === 'osc',
  },
  advancedMidi: {
    options: EDITOR,
    tryFeature: () => chooseFaderOption(/^Type: /, 'NRPN'),
    isFeatureInUse: (app) => getDraftModule(app)?.events[0]?.type === 'nrpn',
  },
  multiStep: {
    options: EDITOR,
    tryFeature: () => chooseFaderOption(/^Steps: /, 'Named steps'),
    isFeatureInUse: (app) => getDraftModule(app)?.stepList,
  },
  backgrounds: {
    options: EDITOR,
    async tryFeature({ services }) {
      services.images.setNextPickedImage({ base64: 'AAAA' });
      await pressButtons('Add Panel');
      await pressButtons('Choose an image');
    },
    isFeatureInUse: (app) => getDraft(app)?.pages[0]?.modules.some((module) => module.imageUri),
  },
  notes: {
    options: { open: 'modular', screen: 'Notes' },
    tryFeature: () => pressButtons('Edit notes'),
    isFeatureInUse: () => screen.queryByLabelText('Controller notes'),
  },
  vuMeters: {
    options: { open: 'daw' },
    async tryFeature() {
      await findControl('Fader 1');
      // Unlocked meters are simply shown. Locked ones are offered in the menu.
      if (screen.queryByLabelText('Meter 1')) return;
      await pressButtons('Studio Mix menu');
      await pressButtons('VU meters');
    },
    isFeatureInUse: () => screen.queryByLabelText('Meter 1', { includeHiddenElements: true }),
  },
  customDawButtons: {
    options: { open: 'daw' },
    async tryFeature() {
      await findControl('Fader 1');
      await pressButtons('Studio Mix menu');
      await pressButtons('Customize');
    },
    isFeatureInUse: () => screen.queryByText(/^Tap any button/, { includeHiddenElements: true }),
  },
  networkAutoJoin: {
    options: { open: 'modular', screen: 'ControllerConnections' },
    tryFeature: () => pressElement('switch', 'Join automatically'),
    isFeatureInUse: ({ stores }) => stores.network.getState().joinsAutomatically,
  },
  pageRules: {
    options: EDITOR,
    tryFeature: () => pressButtons(/^Show when/),
    isFeatureInUse: () => screen.queryByRole('button', { name: 'Add rule' }),
  },
  multipleDestinations: {
    options: { open: 'modular', screen: 'ControllerConnections' },
    tryFeature: () => pressButtons('Add device', 'MIDI device'),
    isFeatureInUse: (app) => listControllers(app)[0]?.destinations.length === 2,
  },
  thru: {
    options: { open: 'modular', screen: 'ControllerConnections' },
    async tryFeature(app) {
      await showTwoDevices(app);
      await pressElement('switch', 'Thru');
    },
    isFeatureInUse: (app) => listControllers(app)[0]?.destinations[0].isThruEnabled,
  },
  remoteMappings: {
    options: { open: 'modular', screen: 'ControllerConnections' },
    async tryFeature(app) {
      await showTwoDevices(app);
      await pressButtons('Remote', 'Learn a pedal or key');
    },
    isFeatureInUse: () => screen.queryByText('Press your pedal or key'),
  },
  soundcheck: {
    options: { open: 'modular', screen: 'ControllerConnections' },
    async tryFeature(app) {
      await showTwoDevices(app);
      await pressButtons('Check every device');
    },
    isFeatureInUse: ({ services }) => services.midi.sentMessages.length > 0,
  },
  movement: {
    options: EDITOR,
    async tryFeature() {
      await fireEventAsync(await findControl('Fader 1'), 'accessibilityTap');
      await pressElement('switch', /^LFO/);
    },
    isFeatureInUse: (app) => getDraftModule(app)?.lfo,
  },
  mpe: {
    options: EDITOR,
    async tryFeature() {
      await pressButtons('Add Keyboard');
      await pressElement('switch', /^MPE/);
    },
    isFeatureInUse: () => screen.queryByText('Round the pitch'),
  },
  liveSession: {
    options: { open: 'grid' },
    tryFeature: () => pressButtons('Friday Set menu', 'Clip names from Live'),
    isFeatureInUse: () => screen.queryByText('No Gate clips'),
  },
  cloudSave: {
    options: { library: 1 },
    async tryFeature() {
      await pressButtons('Actions for Controller 1');
      await pressButtons('Save to cloud');
    },
    isFeatureInUse: ({ services }) => services.files.savedFiles.length > 0,
  },
};

test('every feature of the table has a gate case', () => {
  expect(Object.keys(GATE_CASES).sort()).toEqual(Object.keys(FEATURES).sort());
});

describe.each(Object.entries(GATE_CASES) as [Feature, GateCase][])(
  '%s',
  (feature, { options, tryFeature, isFeatureInUse }) => {
    test.each(planSchema.options.filter((plan) => hasFeature(plan, feature)))(
      'works on %s',
      async (plan) => {
        const app = await renderApp({ ...options, plan });
        await tryFeature(app);
        await waitFor(() => expect(isFeatureInUse(app)).toBeTruthy());
      }
    );

    test.each(planSchema.options.filter((plan) => !hasFeature(plan, feature)))(
      'opens Plans instead on %s',
      async (plan) => {
        const app = await renderApp({ ...options, plan });
        await tryFeature(app);
        await screen.findByText(`${FEATURES[feature].title}: part of the`, { exact: false });
        expect(isFeatureInUse(app)).toBeFalsy();
      }
    );
  }
);

// A locked DAW button is a command to the host, which must not arrive long after the touch.
const { extendedButtonMaps: lockedButtonCase, ...RESUMED_CASES } = GATE_CASES;

test.each(Object.entries(RESUMED_CASES))(
  '%s resumes after a purchase',
  async (_feature, { options, tryFeature, isFeatureInUse }) => {
    const app = await renderApp(options);
    await tryFeature(app);
    await pressButtons(/^Unlock PRO/);
    await waitFor(() => expect(isFeatureInUse(app)).toBeTruthy());
  }
);

test('a purchase does not send the DAW button that was locked', async () => {
  const app = await renderApp(lockedButtonCase.options);
  await lockedButtonCase.tryFeature(app);
  await pressButtons(/^Unlock PRO/);
  await findControl('Fader 1');
  expect(lockedButtonCase.isFeatureInUse(app)).toBe(false);
});

const ADDING_PATHS: Record<string, (app: TestApp) => Promise<void>> = {
  async New() {
    await pressButtons('New');
    const gridCard = screen.queryByRole('button', { name: 'Grid' });
    if (gridCard) await fireEventAsync.press(gridCard);
  },
  async Duplicate() {
    await pressButtons('Actions for Controller 1');
    await pressButtons('Duplicate');
  },
  async Import({ services, stores }) {
    const { text } = await act(() => exportText({ services, stores }, 'generated-1'));
    services.files.setNextPickedFile({
      name: 'shared.json',
      base64: Buffer.from(text).toString('base64'),
    });
    await pressButtons('Import');
    await pressButtons('Add to library');
  },
};

describe.each(Object.entries(ADDING_PATHS))('%s', (_name, addController) => {
  test.each([
    ['essential', 3],
    ['daw', 9],
    ['pro', 10],
  ] as const)('adds a controller on %s with %i in the library', async (plan, count) => {
    const app = await renderApp({ plan, library: count, modules: 1 });
    await addController(app);
    await waitFor(() => expect(listControllers(app)).toHaveLength(count + 1));
  });

  test.each([
    ['essential', 4],
    ['daw', 10],
  ] as const)('opens Plans instead on %s with %i in the library', async (plan, count) => {
    const app = await renderApp({ plan, library: count, modules: 1 });
    await addController(app);
    await screen.findByText('plan holds', { exact: false });
    expect(listControllers(app)).toHaveLength(count);
  });
});

test('a downgrade deletes nothing', async () => {
  const { services, stores } = await renderApp({ plan: 'pro', library: 'sample' });
  const controllerCount = stores.library.getState().entries.length;
  const readControllerRecords = async () =>
    services.storage.readValues(
      (await services.storage.listKeys()).filter((key) => key.startsWith('controller'))
    );
  const records = await readControllerRecords();
  services.billing.ownedProductIds = [];
  await act(async () => services.windows.setAppActive(true));
  await screen.findByText(`${controllerCount} / 4`);
  expect(await readControllerRecords()).toEqual(records);
});
