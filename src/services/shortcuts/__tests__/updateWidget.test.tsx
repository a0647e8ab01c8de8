import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';

import appConfig from '../../../../app.json';
import { createShortcutCatalog } from '@/core/document/links/shortcutCatalog';
import { updateWidget } from '../updateWidget.ios';

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })),
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({}),
  requireNativeView: (_moduleName: string, viewName: string) => viewName,
}));

type WidgetElement = ReactElement<{
  children?: ReactNode;
  destination?: string;
  modifiers?: object[];
}>;

const CONTROLLERS = createShortcutCatalog(
  [
    { id: 'a', name: 'Poly Synth', type: 'modular' },
    { id: 'b', name: 'Studio Mix', type: 'daw' },
    { id: 'c', name: 'Friday Set', type: 'grid' },
  ],
  []
).recent;

function listNodes(node: ReactNode): ReactNode[] {
  if (Array.isArray(node)) return node.flatMap(listNodes);
  if (!isValidElement(node)) return [node];
  return [node, ...listNodes((node as WidgetElement).props.children)];
}

/** Evaluates the layout's source text with only the globals that the widget extension has. */
function renderWidget(props: object, widgetFamily: string) {
  updateWidget([]);
  const [, layoutSource] = jest.mocked(createWidget).mock.lastCall!;
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsx };
  const createLayout = new Function(...Object.keys(globals), `return ${layoutSource}`);
  const root: WidgetElement = createLayout(...Object.values(globals))(props, { widgetFamily });
  const nodes = listNodes(root);
  const elements = nodes.filter(isValidElement) as WidgetElement[];
  return {
    root,
    texts: nodes.filter((node) => typeof node === 'string'),
    links: elements.flatMap((element) => element.props.destination ?? []),
  };
}

test('updates the widget that app.json declares', () => {
  updateWidget(CONTROLLERS);
  const { calls, results } = jest.mocked(createWidget).mock;
  expect(JSON.stringify(appConfig.expo.plugins)).toContain(`"name":"${calls.at(-1)![0]}"`);
  expect(results.at(-1)!.value.updateSnapshot).toHaveBeenCalledWith({ controllers: CONTROLLERS });
});

test.each([{}, { controllers: [] }])('shows the empty state for the props %j', (props) => {
  expect(renderWidget(props, 'systemMedium').texts).toEqual([
    'Faderloom',
    'Create your first controller',
  ]);
});

test('the small widget shows and opens the latest controller', () => {
  const { root, texts } = renderWidget({ controllers: CONTROLLERS }, 'systemSmall');
  expect(texts).toEqual(['Faderloom', 'Poly Synth', 'Modular']);
  expect(root.props.modifiers).toContainEqual(modifiers.widgetURL('faderloom://controller/a'));
});

test('the medium widget links to each controller', () => {
  expect(renderWidget({ controllers: CONTROLLERS }, 'systemMedium').links).toEqual(
    CONTROLLERS.map(({ url }) => url)
  );
});
