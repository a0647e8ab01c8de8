import type { Clock } from '@/core/common/clock';
import { IDENTITY_REQUEST, isIdentityReply } from '@/core/protocols/midi/identityRequest';
import type { OpenInput, OpenOutput, PortProvider } from '../ports';

export const IDENTITY_TIMEOUT_MS = 1_000;

export interface PortPair {
  inputId: string;
  outputId: string;
}

/** Resolves with the round-trip time of each reply, when `deviceCount` have come or at the timeout. */
export async function requestIdentity(
  { clock, hub }: { clock: Clock; hub: PortProvider },
  { inputId, outputId }: PortPair,
  deviceCount: number
): Promise<number[]> {
  const roundTripsMs: number[] = [];
  let receiveReply: (() => void) | undefined;
  let input: OpenInput | undefined;
  let output: OpenOutput | undefined;
  try {
    input = await hub.openInput(inputId, (message) => {
      if (isIdentityReply(message)) receiveReply?.();
    });
    output = await hub.openOutput(outputId);
    const sentMs = clock.getTimeMs();
    const replies = new Promise<void>((resolve) => {
      const cancelTimeout = clock.startTimer(resolve, IDENTITY_TIMEOUT_MS);
      receiveReply = () => {
        roundTripsMs.push(clock.getArrivalTimeMs() - sentMs);
        if (roundTripsMs.length < deviceCount) return;
        cancelTimeout();
        resolve();
      };
    });
    output.send(IDENTITY_REQUEST);
    await replies;
    return roundTripsMs;
  } finally {
    input?.close();
    output?.close();
  }
}
