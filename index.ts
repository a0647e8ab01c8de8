import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/services/createNativeServices';

// All windows run in one JavaScript runtime, and share these.
const services = createNativeServices();

/** On iOS, plugins/ios/WindowSceneDelegate.swift starts one root per window and passes its id. */
function WindowRoot({ windowId }: { windowId?: string }): ReactElement {
  return createElement(App, { services, windowId });
}

registerRootComponent(WindowRoot);
