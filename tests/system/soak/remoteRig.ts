import type { FakeMidi } from '@dev/midi.fake';
import type { ControllerRuntime } from '@/core/controllers/createControllerRuntime';
import { configureDestination, putDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createThruZone } from '@/core/document/remote/thruZones';
import { addStageLayout, createMapping } from '../../remoteFixtures';
import { createMidiDevice } from '../../stageRig';
import { PAGE_RULE_CC } from '../combined/studioLayout';

const PLAY_DRONE = { kind: 'setModule', targetId: 'drone' } as const;

/** The default device plays a split and a layer on Loopback, and has pedals. Both may echo. */
export function addRemoteRig(document: ControllerDocument): ControllerDocument {
  const zone = createThruZone('module');
  const thruZones = [
    { ...zone, highestNote: 62 },
    { ...zone, lowestNote: 61, channel: 5, transposeSemitones: 12 },
  ];
  const controller = putDestination(
    configureDestination(document.controller, { isThruEnabled: true, thruZones }),
    createMidiDevice('Module', 'Loopback')
  );
  return addStageLayout({ ...document, controller }, [
    createMapping({ type: 'cc', destinationId: 'midi', number: 80 }),
    createMapping({ type: 'cc', destinationId: 'midi', number: 81 }, PLAY_DRONE),
    createMapping({ type: 'key', code: 'PageUp' }, { kind: 'previousPreset' }),
    createMapping({ type: 'key', code: 'Space' }, PLAY_DRONE),
  ]);
}

/** Presses or releases one key, pedal, page rule or wheel. Nothing guarantees that a release follows. */
export function playRemoteInput(
  midi: FakeMidi,
  runtime: ControllerRuntime,
  chooseItem: <TItem>(items: readonly TItem[]) => TItem
): void {
  if (!runtime.getController().remoteMappings) return;
  const value = chooseItem([0, 127]);
  const messages = [
    [0x90, chooseItem([60, 61, 62, 63]), value],
    [0xb0, chooseItem([64, 80, 81]), value],
    [0xb0, PAGE_RULE_CC, chooseItem([1, 2])],
    [0xe0, 0, chooseItem([0x40, 0x60])],
  ];
  midi.injectMessage(chooseItem(messages), chooseItem(['Monitor', 'Loopback']));
  if (chooseItem([true, false])) runtime.receiveKey(chooseItem(['PageUp', 'Space']), value > 0);
}
