import { getStarterLayout } from '@dev/sampleDocuments';
import { formatHex } from '@/core/protocols/midi/hex';
import { createFixtureId } from './modularFixtures';

export function listStarterModules(starterId: string) {
  return getStarterLayout(starterId)
    .createPages(createFixtureId)
    .flatMap(({ modules }) => modules);
}

/** A DX7 voice dump for device number 0. */
export function createDx7Dump(parameters: readonly number[], name: string) {
  const data = [...parameters, ...Array.from(name.padEnd(10), (letter) => letter.charCodeAt(0))];
  const checksum = -data.reduce((sum, byte) => sum + byte, 0) & 0x7f;
  return `F0 43 00 00 01 1B ${formatHex([...data, checksum])} F7`;
}
