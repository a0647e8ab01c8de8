/** Finds the one page whose rule matches. When several pages match, it finds none. */

import type { ControllerDocument } from '@/core/document/documentSchema';
import type { PageRuleOfKind } from '@/core/document/pageRuleSchema';
import {
  CONTROL_CHANGE,
  getMessageChannel,
  getMessageType,
  NOTE_ON,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
} from '@/core/protocols/midi/messages';
import { decodeOscPacket } from '@/core/protocols/osc/oscPackets';
import { getRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { matchTrackName, normalizeTrackName, type TrackCandidate } from './matchTrackName';

type MidiRule = PageRuleOfKind<'midi'>;

export const RULE_MESSAGE_TYPES: Record<MidiRule['messageType'], number> = {
  cc: CONTROL_CHANGE,
  note: NOTE_ON,
  programChange: PROGRAM_CHANGE,
  polyPressure: POLY_PRESSURE,
};

interface MidiCandidate {
  pageId: string;
  rule: MidiRule;
  /** Undefined: any route. */
  routeId: RouteId | undefined;
}

export interface PageRuleIndex {
  /** False when no MIDI message, or no OSC packet, can select a page. */
  selectsByMidi: boolean;
  selectsByOsc: boolean;
  findByMidi: (message: Uint8Array, routeId: RouteId) => string | undefined;
  findByOsc: (packet: Uint8Array) => string | undefined;
  findByTrackName: (shownName: string) => string | undefined;
}

const getMidiKey = (messageType: number, number: number): number => (messageType << 8) | number;
const getOscKey = (address: string, text: string): string =>
  `${address} ${text.trim().toLowerCase()}`;

function findSinglePageId(matches: readonly { pageId: string }[] = []): string | undefined {
  const pageId = matches[0]?.pageId;
  return matches.every((match) => match.pageId === pageId) ? pageId : undefined;
}

function appendEntry<TKey, TEntry>(map: Map<TKey, TEntry[]>, key: TKey, entry: TEntry): void {
  map.set(key, [...(map.get(key) ?? []), entry]);
}

function matchesMessage({ channel, value, messageType }: MidiRule, message: Uint8Array): boolean {
  if (channel !== undefined && channel !== getMessageChannel(message)) return false;
  if (messageType === 'programChange') return true;
  return value === undefined ? message[2] !== 0 : message[2] === value;
}

export function createPageRuleIndex({ controller, pages }: ControllerDocument): PageRuleIndex {
  const midiCandidates = new Map<number, MidiCandidate[]>();
  const oscCandidates = new Map<string, { pageId: string }[]>();
  const trackCandidates: TrackCandidate[] = [];

  for (const { id: pageId, name, rules = [] } of pages) {
    for (const rule of rules) {
      if (rule.kind === 'midi') {
        const destination = controller.destinations.find(({ id }) => id === rule.destinationId);
        const routeId = destination && getRouteId(controller, destination);
        const key = getMidiKey(RULE_MESSAGE_TYPES[rule.messageType], rule.number);
        appendEntry(midiCandidates, key, { pageId, rule, routeId });
      } else if (rule.kind === 'osc') {
        appendEntry(oscCandidates, getOscKey(rule.address, rule.text ?? name), { pageId });
      } else {
        const isExplicit = rule.trackName !== undefined;
        trackCandidates.push({
          pageId,
          name: normalizeTrackName(rule.trackName ?? name),
          isExplicit,
        });
      }
    }
  }

  return {
    selectsByMidi: midiCandidates.size > 0 || controller.programChangeTarget === 'page',
    selectsByOsc: oscCandidates.size > 0,
    findByMidi(message, routeId) {
      const candidates = midiCandidates.get(getMidiKey(getMessageType(message), message[1] ?? 0));
      if (!candidates) return undefined;
      return findSinglePageId(
        candidates.filter(
          (candidate) =>
            (candidate.routeId ?? routeId) === routeId && matchesMessage(candidate.rule, message)
        )
      );
    },
    findByOsc(packet) {
      return decodeOscPacket(packet)
        .map(({ address, args }) => getOscKey(address, String(args[0]?.value ?? '')))
        .map((key) => findSinglePageId(oscCandidates.get(key)))
        .findLast((pageId) => pageId !== undefined);
    },
    findByTrackName: (shownName) => findSinglePageId(matchTrackName(trackCandidates, shownName)),
  };
}
