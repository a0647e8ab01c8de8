import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { TrafficEntry } from '@/core/runtime/ports';
import {
  describeMessage,
  formatMessageHex,
  getMessageCategory,
  type LoggedMessage,
  type MessageCategory,
} from './describeMessage';

const SEARCHED_BYTE_COUNT = 32;

export interface TrafficFilter {
  direction: TrafficEntry['direction'] | 'both';
  /** Absent: every destination. */
  destinationId?: string;
  hiddenCategories: readonly MessageCategory[];
  /** Matched against the decoded text and the hex, ignoring case. */
  searchText: string;
}

/** Clock is hidden, because 48 ticks a second would push everything else out of view. */
export const DEFAULT_TRAFFIC_FILTER: TrafficFilter = {
  direction: 'both',
  hiddenCategories: ['clock'],
  searchText: '',
};

export type MessagePredicate = (message: LoggedMessage) => boolean;

export function createMessagePredicate(filter: TrafficFilter, middleC: MiddleC): MessagePredicate {
  const searchText = filter.searchText.trim().toLowerCase();
  return (message) => {
    if (filter.direction !== 'both' && filter.direction !== message.direction) return false;
    if (filter.destinationId && filter.destinationId !== message.destinationId) return false;
    if (filter.hiddenCategories.includes(getMessageCategory(message))) return false;
    if (searchText === '') return true;
    const { title, detail } = describeMessage(message, middleC);
    const text = `${title} ${detail} ${formatMessageHex(message, SEARCHED_BYTE_COUNT)}`;
    return text.toLowerCase().includes(searchText);
  };
}

export function isDefaultFilter(filter: TrafficFilter): boolean {
  return JSON.stringify(filter) === JSON.stringify(DEFAULT_TRAFFIC_FILTER);
}
