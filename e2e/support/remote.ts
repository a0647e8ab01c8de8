import type { Page } from '@playwright/test';

/** Keys on Monitor, which answers an Identity Request; Module on an absent port; Lights; six songs. */
export function addTouringRig(page: Page) {
  return page.evaluate(() => {
    devHarness.midi.addSendListener((message, portName) => {
      const reply = [0xf0, 0x7e, 0x10, 0x06, 0x02, 0x41, 0, 0, 0, 0, 0, 0, 0, 0, 0xf7];
      const isRequest = message[0] === 0xf0 && portName === 'Monitor';
      if (isRequest) setTimeout(() => devHarness.midi.injectMessage(reply), 4);
    });
    return devHarness.stores.library.getState().updateDocument('dev-controller', (document) => {
      const edited = structuredClone(document);
      const [keys] = edited.controller.destinations;
      const input = { midiInPort: 'rack', midiInPortName: 'FM Rack' };
      const output = { midiOutPort: 'rack', midiOutPortName: 'FM Rack' };
      const lights = { oscHost: '192.168.1.40', oscPort: 8000, isOscEnabled: true };
      edited.controller.destinations = [
        { ...keys, name: 'Keys' },
        { id: 'module', name: 'Module', protocol: 'midi', baseChannel: 3, ...input, ...output },
        { id: 'lights', name: 'Lights', protocol: 'osc', ...lights },
      ];
      const [moduleFader, keysFader] = edited.pages[0].modules;
      moduleFader.events[0].destinationId = 'module';
      edited.presets = [
        { id: 'reed', slot: 1, name: 'Reed Bass', values: { [moduleFader.id]: [90] } },
        { id: 'felt', slot: 2, name: 'Felt Piano', values: { [keysFader.id]: [40] } },
      ];
      const names = [
        'Ninth Ferry',
        'Copper Rain',
        'Low Meridian',
        'Glass Orchard',
        'Salt and Signal',
        'Lantern Static',
      ];
      const songs = names.map((name, index) => {
        return { id: `song-${index}`, name, presetId: index % 2 ? 'reed' : 'felt', events: [] };
      });
      edited.setLists = [{ id: 'tour', name: 'Autumn Tour', songs }];
      return edited;
    });
  });
}
