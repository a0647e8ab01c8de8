import { getEventTargetId, isLink } from '@/core/eventTypes/actionEvents';
import { selectsSong } from '@/core/eventTypes/actions/actionDefinitions';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getDestinationName, getEventDestination } from '../destinations/destinations';
import type { Destination } from '../destinations/destinationSchema';
import type { ControllerDocument } from '../documentSchema';
import { listModuleEvents } from '../events/listEvents';
import { getModuleName } from '../layout/moduleNames';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { areSourcesOverlapping } from '../remote/remoteMappings';
import type { RemoteMapping, RemoteSource } from '../remote/remoteSchema';
import { listSongs } from '../songs';

const RECALL_KINDS: readonly string[] = [
  'recallPreset',
  'nextPreset',
  'previousPreset',
  'recallSong',
  'nextSong',
  'previousSong',
  'resendSong',
];

const hasRecall = (events: readonly ControlEvent[]): boolean =>
  events.some(({ action }) => action && RECALL_KINDS.includes(action.kind));

/** What a mapping would have to listen to in order to receive an echo of `event`. */
function getEchoSource(event: ControlEvent, destination: Destination): RemoteSource | undefined {
  const { type, number = 0, oscAddress: address = '' } = event;
  const destinationId = destination.id;
  if (destination.protocol === 'osc') return { type: 'osc', destinationId, address };
  if (type !== 'note' && type !== 'cc') return undefined;
  return { type, destinationId, channel: event.channel ?? destination.baseChannel, number };
}

/** The modules that `events` make send: through links, or by recalling any preset. */
function listDrivenModules(
  { pages, presets }: ControllerDocument,
  events: readonly ControlEvent[]
): ControlModule[] {
  const modules = new Map(pages.flatMap((page) => page.modules).map((item) => [item.id, item]));
  const listLinked = (links: readonly ControlEvent[]): ControlModule[] =>
    links.filter(isLink).flatMap((link) => modules.get(getEventTargetId(link) ?? '') ?? []);
  const driven = new Set(listLinked(events));
  for (const module of driven) {
    for (const linked of listLinked(listModuleEvents(module))) driven.add(linked);
  }
  if (!hasRecall(events)) return [...driven];
  const recalled = [...modules.values()].filter(
    ({ id, isExcludedFromPresets }) =>
      !isExcludedFromPresets && presets.some(({ values }) => values[id])
  );
  return [...driven, ...recalled];
}

/** For the user: why `mapping` cannot run, or would trigger itself through an echoing device. */
export function findMappingProblem(
  document: ControllerDocument,
  { source, events }: Omit<RemoteMapping, 'id'>
): string | undefined {
  if (source.type === 'key') return undefined;
  const { controller } = document;
  const destination = controller.destinations.find(({ id }) => id === source.destinationId);
  if (!destination) return 'Its device was removed. Choose another.';
  const isEchoedAsSource = (event: ControlEvent): boolean => {
    const isSentBack = event.sends && getEventDestination(controller, event) === destination;
    const echoSource = isSentBack ? getEchoSource(event, destination) : undefined;
    return echoSource !== undefined && areSourcesOverlapping(echoSource, source);
  };
  // Recalls and songs leave such a program out.
  const sendsOwnProgram = (event: ControlEvent): boolean =>
    source.type === 'programChange' &&
    event.type === 'programChange' &&
    event.fixedValue === source.number &&
    getEventDestination(controller, event) === destination;
  const sendsEcho = (sent: readonly ControlEvent[]): boolean => sent.some(isEchoedAsSource);
  const module = listDrivenModules(document, events).find((driven) =>
    sendsEcho(listModuleEvents(driven))
  );
  const song = events.some(({ action }) => action && selectsSong(action))
    ? listSongs(document).find((other) => sendsEcho(other.events))
    : undefined;
  const page = document.pages.find(
    ({ id, events: openingEvents = [] }) =>
      events.some((event) => getEventTargetId(event) === id) && sendsEcho(openingEvents)
  );
  const name = module ? getModuleName(module) : (song ?? page)?.name;
  if (name === undefined && !sendsEcho(events) && !events.some(sendsOwnProgram)) return undefined;
  const senderName = name === undefined ? 'it' : `“${name}”`;
  return `This would loop: ${senderName} sends the same message back to ${getDestinationName(destination)}. A press within a second of that counts as its echo and is ignored.`;
}
