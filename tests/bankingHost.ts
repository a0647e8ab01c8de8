import { setSixteenStrips } from '@/core/controllers/daw/dawSettings';
import { createDawModel } from '@/core/controllers/daw/dawModel';
import { formatHex } from '@/core/protocols/midi/hex';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createDawDocument } from './mackieHost';
import { createManualClock, flushPromises } from './manualClock';

const ANSWER_DELAY_MS = 20;

export interface BankingOptions {
  names: string[];
  stripCount?: number;
  firstIndex?: number;
  /** `fill`: no strip is left blank. `align`: banks begin at multiples of `bankStep`, as in Ardour. */
  style?: 'fill' | 'align';
  bankStep?: number;
}

/** A model on a Mackie Control host that only banks and selects. It shares no code with the app. */
export function connectBankingHost({
  names,
  stripCount = 8,
  firstIndex = 0,
  style = 'fill',
  bankStep = stripCount,
}: BankingOptions) {
  const clock = createManualClock();
  const host = {
    names,
    firstIndex,
    selectedIndex: -1,
    remainingAnswerCount: Infinity,
    pressCount: 0,
    ignoredPressIndex: -1,
    received: [] as string[],
  };

  function sendStrips() {
    for (let index = 0; index < stripCount; index++) {
      const routeId = index < 8 ? undefined : 'extender';
      const text = Buffer.from((host.names[host.firstIndex + index] ?? '').padEnd(7));
      const velocity = host.firstIndex + index === host.selectedIndex ? 127 : 0;
      model.receiveMidi(
        Uint8Array.of(0xf0, 0, 0, 0x66, 0x14, 0x12, 7 * (index % 8), ...text, 0xf7),
        routeId
      );
      model.receiveMidi(Uint8Array.of(0x90, 0x18 + (index % 8), velocity), routeId);
    }
  }

  function getNextIndex(note: number) {
    const index = host.firstIndex;
    const lastFullIndex = Math.max(0, host.names.length - stripCount);
    if (note === 0x30) return Math.max(0, index - 1);
    if (note === 0x31) return index < lastFullIndex ? index + 1 : index;
    if (style === 'fill')
      return Math.max(0, Math.min(lastFullIndex, index + (note === 0x2f ? bankStep : -bankStep)));
    if (note === 0x2e) return Math.max(0, Math.ceil(index / bankStep) - 1) * bankStep;
    const nextIndex = (Math.floor(index / bankStep) + 1) * bankStep;
    return nextIndex < host.names.length ? nextIndex : index;
  }

  const [midi, extender] = [0, 8].map((firstStripIndex) =>
    createMessageOutput(clock, (message) => {
      const [status, note = 0, velocity] = message;
      host.received.push(formatHex(message));
      if (status !== 0x90 || velocity === 0 || host.remainingAnswerCount-- <= 0) return;
      if (host.pressCount++ === host.ignoredPressIndex) return;
      if (note >= 0x18 && note < 0x20)
        host.selectedIndex = host.firstIndex + firstStripIndex + note - 0x18;
      if (note >= 0x2e && note <= 0x31) host.firstIndex = getNextIndex(note);
      clock.startTimer(sendStrips, ANSWER_DELAY_MS);
    })
  );
  const document = setSixteenStrips(createDawDocument('generic'), stripCount === 16);
  const model = createDawModel(
    document,
    createModelContext(clock, (routeId) => (routeId === 'extender' ? extender : midi))
  );
  for (const output of [midi, extender]) output.setConnected(true);
  sendStrips();

  /** Advances the clock until `promise` resolves. `onTick` runs before each 50 ms. */
  async function finish<TResult>(
    promise: Promise<TResult>,
    onTick = (_tickCount: number): unknown => undefined
  ) {
    let isDone = false;
    void promise.finally(() => (isDone = true));
    for (let tickCount = 0; !isDone; tickCount++) {
      onTick(tickCount);
      clock.advance(50);
      await flushPromises();
    }
    return promise;
  }

  return { model, finder: model.trackFinder, host, clock, sendStrips, finish };
}
