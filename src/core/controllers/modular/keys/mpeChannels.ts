/** Gives each finger a member channel. All keyboards on one route share its channels. */

import type { Hold } from '@/core/common/Hold';
import { encodePitchBend, PITCH_BEND_CENTER } from '@/core/protocols/midi/messages';
import { encodeExpressionReset, listMemberChannels, type MpeZone } from '@/core/protocols/midi/mpe';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import type { RouteId } from '@/core/runtime/routes/routeIds';

interface MemberChannel {
  number: number;
  soundingNotes: number[];
  lastNote?: number;
  /** Grows with each release on any channel. 0: never used. */
  releaseOrder: number;
}

export interface ChannelLease extends Hold {
  channel: number;
}

export interface MpeChannels {
  /** Resets the channel's expression. Send the Note On next. */
  acquireChannel: (routeId: RouteId, zone: MpeZone, note: number) => ChannelLease;
}

function findLowest<TItem>(items: readonly TItem[], getCost: (item: TItem) => number): TItem {
  return items.reduce((lowest, item) => (getCost(item) < getCost(lowest) ? item : lowest));
}

/**
 * A free channel that last played `note`, or else the one that has been free the longest. With none
 * free, the one with the nearest different note, because equal notes would share a Note Off.
 */
function chooseChannel(members: readonly MemberChannel[], note: number): MemberChannel {
  const free = members.filter(({ soundingNotes }) => soundingNotes.length === 0);
  if (free.length > 0) {
    return findLowest(free, ({ lastNote, releaseOrder }) =>
      lastNote === note ? -1 : releaseOrder
    );
  }
  return findLowest(members, ({ soundingNotes }) =>
    soundingNotes.includes(note)
      ? Infinity
      : Math.min(...soundingNotes.map((sounding) => Math.abs(sounding - note)))
  );
}

export function createMpeChannels({ getOutput }: ModelContext): MpeChannels {
  const channelsByRoute = new Map<RouteId, MemberChannel[]>();
  let releaseCount = 0;

  function listMembers(routeId: RouteId, zone: MpeZone): MemberChannel[] {
    const channels = channelsByRoute.get(routeId) ?? [];
    channelsByRoute.set(routeId, channels);
    return listMemberChannels(zone).map(
      (number) => (channels[number] ??= { number, soundingNotes: [], releaseOrder: 0 })
    );
  }

  return {
    acquireChannel(routeId, zone, note) {
      const member = chooseChannel(listMembers(routeId, zone), note);
      member.soundingNotes.push(note);
      member.lastNote = note;
      const output = getOutput(routeId);
      output.send(encodeExpressionReset(member.number));
      // A Note Off keeps the bend, because the release still sounds. It is centered on leaving,
      // Panic, a port change and a reconnect.
      output.addReset(encodePitchBend(member.number, PITCH_BEND_CENTER));
      return {
        channel: member.number,
        release() {
          member.soundingNotes.splice(member.soundingNotes.indexOf(note), 1);
          member.releaseOrder = ++releaseCount;
        },
      };
    },
  };
}
