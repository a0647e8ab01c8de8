import { z } from 'zod';

import { type Clock, systemClock } from '@/core/common/clock';
import { dawTemplateIdSchema } from '@/core/document/dawStateSchema';
import { controllerTypeSchema, themeIdSchema } from '@/core/document/documentSchema';
import { planSchema } from '@/core/document/plans/features';
import type { AppServices } from '@/services/AppServices';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeBluetooth, type FakeBluetooth } from './bluetooth.fake';
import { createFakeDevice, type FakeDevice } from './device.fake';
import { createFakeFiles, type FakeFiles } from './files.fake';
import { createDemoSynth, DEMO_SYNTHS } from './hosts/demoSynths';
import { type DemoLiveSet, startDemoLiveSet } from './hosts/live/demoLiveSet';
import { createFakeImages, type FakeImages } from './images.fake';
import { createFakeKeys, type FakeKeys } from './keys.fake';
import { createFakeMidi, type FakeMidi } from './midi.fake';
import { createFakeNetwork, type FakeNetwork } from './network.fake';
import { createFakeShortcuts, type FakeShortcuts } from './shortcuts.fake';
import { createFakeStorage, type FakeStorage } from './storage.fake';
import type { ThumbnailCache } from './thumbnailCache';
import { createFakeWindows, type FakeWindows } from './windows.fake';

/** The dev entry's query parameters. docs/development.md describes them. */
export const devOptionsSchema = z.object({
  plan: planSchema.optional(),
  library: z.union([z.literal('sample'), z.coerce.number().int()]).optional(),
  open: controllerTypeSchema.optional(),
  modules: z.coerce.number().int().optional(),
  starter: z.string().optional(),
  theme: themeIdSchema.optional(),
  template: dawTemplateIdSchema.optional(),
  host: z.literal('live').optional(),
  port: z.string().optional(),
  screen: z
    .enum(['Editor', 'Presets', 'SetLists', 'Notes', 'TemplateSettings', 'ControllerConnections'])
    .optional(),
  storage: z.literal('memory').optional(),
  fontScale: z.coerce.number().positive().optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

export interface DevServices extends AppServices {
  storage: FakeStorage;
  midi: FakeMidi;
  network: FakeNetwork;
  /** Runs on `network.studioMac`. */
  liveSet: DemoLiveSet;
  bluetooth: FakeBluetooth;
  billing: FakeBilling;
  files: FakeFiles;
  images: FakeImages;
  device: FakeDevice;
  keys: FakeKeys;
  windows: FakeWindows;
  shortcuts: FakeShortcuts;
}

export interface DevOverrides {
  clock?: Clock;
  /** Absent: an empty store in memory. */
  storage?: KeyValueStorage;
  /** Absent: thumbnails are kept in memory. */
  thumbnails?: ThumbnailCache;
}

export function createDevServices(
  options: DevOptions = {},
  { clock = systemClock, storage, thumbnails }: DevOverrides = {}
): DevServices {
  const idPrefix = Math.random().toString(36).slice(2, 10);
  let idCount = 0;
  const createId = (): string => `${idPrefix}-${++idCount}`;
  const midi = createFakeMidi(clock);
  const synth = Object.entries(DEMO_SYNTHS).find(([name]) => name === options.port);
  if (synth) midi.addPort(synth[0], 'wired', createDemoSynth(synth[1]));
  const network = createFakeNetwork(clock);
  return {
    clock,
    createId,
    storage: createFakeStorage(storage),
    midi,
    network,
    liveSet: startDemoLiveSet(clock, network.studioMac.host),
    bluetooth: createFakeBluetooth(clock, midi),
    billing: createFakeBilling(clock, options.plan, storage),
    files: createFakeFiles(),
    images: createFakeImages(createId, thumbnails),
    device: createFakeDevice(),
    keys: createFakeKeys(),
    windows: createFakeWindows(),
    shortcuts: createFakeShortcuts(),
  };
}
