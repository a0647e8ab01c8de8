import { createPageRuleIndex } from '@/core/controllers/modular/pages/pageRuleIndex';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { createFixturePage } from '@tests/modularFixtures';
import { createModularDocument } from '@tests/modularHarness';
import { learnOscRule } from '../learnPageRule';

const encodeText = (address: string, value: string) =>
  encodeOscMessage({ address, args: [{ type: 's', value }] });

describe('learnOscRule', () => {
  test('gives a rule that the same message matches', () => {
    const packet = encodeText('/track/name', 'Violins 1');
    const page = { ...createFixturePage('Strings', []), rules: [learnOscRule(packet)] };
    expect(createPageRuleIndex(createModularDocument([page])).findByOsc(packet)).toBe(page.id);
  });

  test('ignores a message without a string', () => {
    const packet = encodeOscMessage({ address: '/track/volume', args: [{ type: 'f', value: 1 }] });
    expect(learnOscRule(packet)).toBeUndefined();
  });

  test('ignores another address than the given one', () => {
    expect(learnOscRule(encodeText('/track/volume/str', '0 dB'), '/track/name')).toBeUndefined();
  });

  test('ignores an empty string, which a host sends when no track is selected', () => {
    expect(learnOscRule(encodeText('/track/name', ''))).toBeUndefined();
  });
});
