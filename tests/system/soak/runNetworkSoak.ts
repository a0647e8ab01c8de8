import { advanceTime } from '../../networkTime';
import { createNetworkStage, SYNTHESIZER_ADDRESS } from './networkStage';
import { createRandomPlayer } from './randomPlayer';
import { openSoakWindow } from './soakWindow';

const FRAME_MS = 17;
const FRAMES_PER_ROUND = 600;
/** Longer than the detection of a drop, the longest backoff and a handshake. */
const RECOVERY_MS = 25_000;
/** The journal repairs the short ones, and the session drops in the longest. */
const OUTAGE_DURATIONS_MS = [50, 300, 300, 1_000, 8_000];

/** Plays over a lossy network for `roundCount` rounds of 10 s, and checks the receiver after each. */
export async function runNetworkSoak(seed: number, roundCount: number) {
  const stage = await createNetworkStage();
  const { clock, stores, services, computer, peer, receiver, sentValues, receivedValues } = stage;
  const { lan } = services.network;
  const { getRandomIndex, chooseItem, movePointer, storeOrRecallPreset } = createRandomPlayer(
    stage,
    seed
  );
  const stuckControls: string[] = [];
  const wrongValues: string[] = [];
  let checkedValueCount = 0;
  let outageEndTimeMs = 0;

  function startOutage() {
    outageEndTimeMs = clock.getTimeMs() + chooseItem(OUTAGE_DURATIONS_MS);
    computer.host.isOnline = false;
  }

  function rejoinSession() {
    stores.network.getState().leaveSession(peer.id);
    stores.network.getState().joinSession(SYNTHESIZER_ADDRESS);
  }

  async function playRound() {
    const window = await openSoakWindow(stores, clock, chooseItem(stage.controllerIds));
    const randomActions = [
      window.showNextPage,
      () => storeOrRecallPreset(window),
      () => {
        startOutage();
        return storeOrRecallPreset(window);
      },
    ];
    lan.listDelaysMs = () => (getRandomIndex(20) === 0 ? [] : [1 + getRandomIndex(3)]);
    for (let frameIndex = 0; frameIndex < FRAMES_PER_ROUND; frameIndex++) {
      movePointer(window, window.renderFrame());
      if (getRandomIndex(60) === 0) await chooseItem(randomActions)();
      if (getRandomIndex(2_000) === 0) rejoinSession();
      clock.advance(FRAME_MS);
      computer.host.isOnline = clock.getTimeMs() >= outageEndTimeMs;
      await Promise.resolve();
    }
    window.close();
  }

  async function recoverNetwork() {
    lan.listDelaysMs = () => [1];
    computer.host.isOnline = true;
    // The background ends latches.
    services.windows.setAppActive(false);
    await advanceTime(clock, RECOVERY_MS);
    services.windows.setAppActive(true);
  }

  for (let round = 1; round <= roundCount; round++) {
    await playRound();
    await recoverNetwork();
    stuckControls.push(...receiver.listHeld().map((name) => `round ${round}: ${name}`));
    for (const [address, value] of sentValues) {
      if (receivedValues.get(address) !== value) wrongValues.push(`round ${round}: ${address}`);
    }
    checkedValueCount += sentValues.size;
    sentValues.clear();
  }
  return { stuckControls, wrongValues, checkedValueCount, pressCount: receiver.getPressCount() };
}
