// UIKit presents one modal at a time, and dismisses only the inner one of two nested modals.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useContext, useEffect } = require('react');
  const { AppContext } = require('@/hooks/useAppContext');
  const mockModule = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  // Each window has its own AppContext value, and may present a modal of its own.
  const windowsWithModal = new Set();

  function Modal(props) {
    const appContext = useContext(AppContext);
    useEffect(() => {
      if (windowsWithModal.has(appContext)) {
        throw new Error('A second native Modal mounted in one window: use ModalSheet');
      }
      windowsWithModal.add(appContext);
      return () => void windowsWithModal.delete(appContext);
    }, [appContext]);
    return createElement(mockModule.default, props);
  }
  return { __esModule: true, default: Modal };
});
