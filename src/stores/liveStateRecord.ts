import { z } from 'zod';

import type { ControllerDocument } from '@/core/document/documentSchema';
import { migrateLiveState } from '@/core/document/migrations/migrate';
import type { DeviceModel } from '@/core/runtime/DeviceModel';
import type { StorageState } from './storageStore';

export const LIVE_STATE_KEY_PREFIX = 'live/';

/** The control values that one controller keeps between launches. */
export interface LiveStateRecord {
  restoreDevice: (device: DeviceModel) => void;
  /** Writes nothing when the state of `device` is the one that was last restored or saved. */
  saveDevice: (device: DeviceModel) => void;
}

export async function loadLiveStateRecord(
  { openRecord }: StorageState,
  document: ControllerDocument
): Promise<LiveStateRecord> {
  const key = LIVE_STATE_KEY_PREFIX + document.controller.id;
  const record = openRecord(key, 'the last control values', z.unknown(), (data, version) =>
    migrateLiveState(data, version, document)
  );
  const storedState = await record.load();
  let savedJson: string | undefined;

  return {
    restoreDevice(device) {
      if (storedState === undefined) return;
      device.restoreLiveState?.(storedState);
      savedJson = JSON.stringify(storedState);
    },
    saveDevice(device) {
      const liveState = device.getLiveState?.();
      const json = JSON.stringify(liveState);
      if (json === savedJson) return;
      savedJson = json;
      void record.save(liveState);
    },
  };
}
