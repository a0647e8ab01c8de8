import { formatHex } from '@/core/protocols/midi/hex';
import { advanceTime } from '../networkTime';
import type { TestApp } from '../testStores';

const PEDAL_PRESS = [0xb0, 80, 127];

/** What a modular controller sends for Send all values and then a pedal press, by port. */
export async function recordSentMessages({ stores, services, clock }: TestApp, id: string) {
  const sentByPort: Record<string, string[]> = {};
  services.midi.addSendListener((message, portName) =>
    (sentByPort[portName] ??= []).push(formatHex(message))
  );
  const { model } = await stores.runtime.getState().startRuntime(id);
  stores.runtime.getState().attachView(id);
  await advanceTime(clock, 500);
  model.sendAllValues();
  await advanceTime(clock, 10_000);
  services.midi.injectMessage(PEDAL_PRESS, 'Monitor');
  await advanceTime(clock, 2_000);
  return { ...sentByPort, osc: services.network.studioMac.receivedOsc.map(formatHex) };
}
