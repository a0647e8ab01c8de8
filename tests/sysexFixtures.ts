import { getStarterLayout } from '@dev/sampleDocuments';
import { formatHex } from '@/core/protocols/midi/hex';
import { createFixtureId } from './modularFixtures';

const OPERATOR = [88, 52, 35, 46, 99, 72, 48, 0, 39, 12, 20, 0, 1, 3, 0, 5, 78, 0, 14, 8, 10];
/** The 145 parameters of an electric piano, with algorithm 5. */
export const DX7_VOICE = [
  ...[79, 99, 89, 99, 58, 99].flatMap((level) =>
    OPERATOR.map((value, index) => (index === 16 ? level : value))
  ),
  ...[94, 67, 95, 60, 50, 50, 50, 50, 4, 6, 0, 34, 12, 58, 0, 1, 4, 3, 24],
];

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
