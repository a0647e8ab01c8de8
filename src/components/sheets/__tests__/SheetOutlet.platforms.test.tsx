import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, use, useEffect, useState } from 'react';
import { Modal, Platform, Text, TextInput } from 'react-native';

import { useTypedText } from '@/components/fields/useTypedText';
import {
  PendingFieldsContext,
  createPendingFieldStore,
  useActionAfterInput,
} from '@/hooks/usePendingInput';
import { forwardToSheets } from '@/hooks/forwardedContexts';
import { ModalSheet } from '../ModalSheet';
import { SheetOutlet } from '../SheetOutlet';
import { useAfterSheetCloses } from '../useAfterSheetCloses';

jest.mock('../SheetPanel', () => ({ SheetPanel: ({ children }) => children }));

const renderInOutlet = (element) => render(element, { wrapper: SheetOutlet });
const getModal = () => screen.UNSAFE_getByType(Modal);
const sendModalEvent = (name: 'onShow' | 'onDismiss' | 'onRequestClose') =>
  act(() => getModal().props[name]?.());

/** A sheet that is open at first, with a button that closes it and then runs `action`. */
function Sheet({ title, action = () => undefined, children = null }) {
  const [isVisible, setIsVisible] = useState(true);
  const runAfterSheetCloses = useAfterSheetCloses();
  function closeSheet() {
    setIsVisible(false);
    runAfterSheetCloses(action);
  }
  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={closeSheet}>
      <Text onPress={closeSheet}>{title}</Text>
      {children}
    </ModalSheet>
  );
}

const nestedSheets = (
  <Sheet title="Outer">
    <Sheet title="Inner" />
  </Sheet>
);

test('nested sheets share one native modal', () => {
  renderInOutlet(nestedSheets);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('sibling sheets share one native modal', () => {
  renderInOutlet([<Sheet key="1" title="First" />, <Sheet key="2" title="Second" />]);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a screen reader reaches only the top sheet', () => {
  renderInOutlet(nestedSheets);
  expect(screen.getAllByText(/Outer|Inner/).map(({ children }) => children[0])).toEqual(['Inner']);
});

test('the back action closes only the top sheet', () => {
  renderInOutlet(nestedSheets);
  sendModalEvent('onRequestClose');
  expect(screen.getAllByText(/Outer|Inner/).map(({ children }) => children[0])).toEqual(['Outer']);
});

test('nested sheets that unmount together leave no modal', () => {
  renderInOutlet(nestedSheets);
  screen.rerender(<Text>Screen</Text>);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('the action of a sheet runs after the modal has closed, which iOS reports later', () => {
  const action = jest.fn();
  renderInOutlet(<Sheet title="Menu" action={action} />);
  sendModalEvent('onShow');
  fireEvent.press(screen.getByText('Menu'));
  if (Platform.OS === 'ios') {
    expect(action).not.toHaveBeenCalled();
    sendModalEvent('onDismiss');
  }
  expect(action).toHaveBeenCalledTimes(1);
});

test('the action of an inner sheet waits for no dismissal', () => {
  const action = jest.fn();
  renderInOutlet(
    <Sheet title="Outer">
      <Sheet title="Menu" action={action} />
    </Sheet>
  );
  sendModalEvent('onShow');
  fireEvent.press(screen.getByText('Menu'));
  expect(action).toHaveBeenCalledTimes(1);
});

test('a sheet that opens during a dismissal is presented after it', () => {
  renderInOutlet(<Sheet key="1" title="First" />);
  sendModalEvent('onShow');
  fireEvent.press(screen.getByText('First'));
  screen.rerender(<Sheet key="2" title="Second" />);
  if (Platform.OS === 'ios') {
    expect(screen.queryByText('Second')).toBeNull();
    sendModalEvent('onDismiss');
  }
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('the content reads a forwarded context of its screen', () => {
  const NameContext = forwardToSheets(createContext('default'));
  const Name = () => <Text>{use(NameContext)}</Text>;
  renderInOutlet(
    <NameContext value="provided">
      <Sheet title="Sheet">
        <Name />
      </Sheet>
    </NameContext>
  );
  expect(screen.getByText('provided')).toBeOnTheScreen();
});

test('a field whose state is above its sheet never renders the text from before a keystroke', () => {
  const renderedValues = new Set<string>();
  function Field({ value, onChange }) {
    const inputProps = useTypedText(value, onChange);
    renderedValues.add(inputProps.value);
    return <TextInput testID="field" {...inputProps} />;
  }
  function Form() {
    const [text, setText] = useState('a');
    return (
      <Sheet title="Form">
        <Field value={text} onChange={setText} />
      </Sheet>
    );
  }
  renderInOutlet(<Form />);
  renderedValues.clear();
  fireEvent.changeText(screen.getByTestId('field'), 'ab');
  expect([...renderedValues]).toEqual(['ab']);
});

test('a button in a sheet acts on the text that its press committed', () => {
  const save = jest.fn();
  const store = createPendingFieldStore();
  const SaveButton = ({ onPress }) => <Text onPress={useActionAfterInput(onPress)}>Save</Text>;
  function Form() {
    const [text, setText] = useState('old');
    useEffect(() => {
      function commitText() {
        setText('typed');
        return true;
      }
      store.setState({ fields: [{ commitText }] });
    }, []);
    return (
      <PendingFieldsContext value={store}>
        <Sheet title="Form">
          <SaveButton onPress={() => save(text)} />
        </Sheet>
      </PendingFieldsContext>
    );
  }
  renderInOutlet(<Form />);
  fireEvent.press(screen.getByText('Save'));
  expect(save.mock.calls).toEqual([['typed']]);
});

test('any test fails when a second native modal mounts', () => {
  expect(() =>
    render(
      <Modal>
        <Modal />
      </Modal>
    )
  ).toThrow('A second native Modal');
});
