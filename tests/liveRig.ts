import type { DemoSong } from '@dev/hosts/live/liveObjects';
import { createDemoLiveServer } from '@dev/hosts/live/demoLiveSet';
import { createLiveSession } from '@/core/controllers/grid/live/liveSession';
import type { ViewRequest } from '@/core/controllers/grid/live/readView';
import { decodeOscPacket, formatOscMessage } from '@/core/protocols/osc/oscPackets';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createManualClock } from './manualClock';

const LATENCY_MS = 3;
const SESSION_REQUEST: ViewRequest = { page: 'session', columnCount: 8, rowCount: 8, knobCount: 0 };

/** A Live session that polls the demo set, with timers on 17 ms frames. No time has passed yet. */
export function createLiveRig(song?: DemoSong, request: Partial<ViewRequest> = {}) {
  const clock = createManualClock(17);
  const requests: Uint8Array[] = [];
  const replies: Uint8Array[] = [];
  const network = {
    changeReply: (packet: Uint8Array): Uint8Array => packet,
    /** Called just before the demo set receives `packet`. */
    onRequest: (_packet: Uint8Array): void => undefined,
  };
  const server = createDemoLiveServer(
    { ...clock, startTimer: clock.startPreciseTimer },
    (packet) => {
      replies.push(packet);
      clock.startPreciseTimer(() => session.receivePacket(network.changeReply(packet)), LATENCY_MS);
    },
    song
  );
  const output = createMessageOutput(clock, (packet) => {
    requests.push(packet);
    clock.startPreciseTimer(() => {
      network.onRequest(packet);
      server.receive(packet);
    }, LATENCY_MS);
  });
  output.setConnected(true);
  const session = createLiveSession(createModelContext(clock, () => output));
  session.requestView({ ...SESSION_REQUEST, ...request });
  session.setActive(true);
  return {
    clock,
    session,
    server,
    network,
    requests,
    replies,
    liveSet: server.liveSet,
    listRequestTexts: () => requests.flatMap(decodeOscPacket).map(formatOscMessage),
    getClip: (column: number, row: number) => session.getView().tracks[column]?.slots[row]?.clip,
    isViewConfirmed() {
      const { tracks, scenes } = session.getView();
      const items = [...scenes, ...tracks.flatMap(({ slots }) => slots)];
      return items.length > 0 && items.every(({ isConfirmed }) => isConfirmed);
    },
  };
}
