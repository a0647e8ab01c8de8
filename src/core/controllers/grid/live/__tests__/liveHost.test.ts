import { createTestLaunchpad } from '@tests/launchpad';
import { revokeNetworkAccess } from '@/core/document/destinations/destinations';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { selectLaunchpadHost, selectLiveHost } from '../hostChoice';

function createLiveGrid() {
  const launchpad = createTestLaunchpad();
  const document = selectLiveHost(launchpad.document, '192.168.1.20');
  launchpad.model.setDocument(document);
  return { ...launchpad, document };
}

test('the Live session needs its feature, and the Launchpad mode none', () => {
  const { document } = createLiveGrid();
  expect(listRequiredFeatures(document)).toEqual(['liveSession']);
  expect(listRequiredFeatures(selectLaunchpadHost(document))).toEqual([]);
});

test('it polls only while on screen', () => {
  const { model, clock, sentOsc } = createLiveGrid();
  expect(sentOsc).toHaveLength(0);
  model.setOnScreen(true);
  expect(sentOsc.splice(0)).not.toHaveLength(0);
  model.setOnScreen(false);
  clock.advance(1_000);
  expect(sentOsc).toHaveLength(0);
});

test('an imported controller polls nothing until its user allows the address', () => {
  const { model, document, sentOsc } = createLiveGrid();
  model.setDocument({ ...document, controller: revokeNetworkAccess(document.controller) });
  model.setOnScreen(true);
  expect(sentOsc).toHaveLength(0);
});

test('its MIDI port does not answer as a Launchpad', () => {
  const { receive, sentMidi } = createLiveGrid();
  receive('F0 7E 7F 06 01 F7');
  expect(sentMidi).toEqual([]);
});

test('a change of host releases a held note', () => {
  const { model, document, sentMidi } = createLiveGrid();
  model.pressPad(11, 1);
  model.setDocument(selectLaunchpadHost(document));
  expect(sentMidi).toEqual(['93 24 7F', '93 24 00']);
});
