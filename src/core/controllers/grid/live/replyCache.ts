// Holds Live's last reply to each query, and decides which queries to send again.

import type { Clock } from '@/core/common/clock';
import { packBundles } from '@/core/protocols/abletonOsc/packBundles';
import type { LiveQuery } from '@/core/protocols/abletonOsc/queries';
import { encodeOscMessage, type OscMessage, type OscValue } from '@/core/protocols/osc/oscPackets';
import { findRepliedQuery } from './findRepliedQuery';

/** After this many unanswered requests, the last value no longer counts as confirmed. */
export const MAX_MISS_COUNT = 10;
const FALLIBLE_RETRY_MS = 200;
const MAX_FALLIBLE_RETRY_MS = 5_000;

export interface ReadOptions {
  /** The query is sent again once its reply is this old. */
  maxAgeMs: number;
  /** The indexes of the query are unconfirmed, so it keeps its value and is not sent. */
  isBlocked?: boolean;
  /**
   * A failing request discards the rest of its bundle and delays later datagrams by 100 ms. So a
   * `guard`, which tells whether other queries would fail, is sent first and again after an error.
   * A `fallible` query may fail in normal use, and is sent last, alone and with a backoff.
   */
  role?: 'guard' | 'fallible';
  /** A reply with another identity than the last means that tracks, scenes or devices moved. */
  getIdentity?: (args: readonly OscValue[]) => string;
}

export interface Reading<TValue> {
  query: LiveQuery<TValue>;
  /** Undefined until the first reply. */
  value: TValue | undefined;
  /** Live has answered since the last structural change or interruption. */
  isConfirmed: boolean;
  /** The requests that were sent since the last reply. */
  missCount: number;
}

export type ReadQuery = <TValue>(query: LiveQuery<TValue>, options: ReadOptions) => Reading<TValue>;

interface Entry extends Reading<unknown> {
  options: ReadOptions;
  packet: Uint8Array;
  identity?: string;
  requestedMs: number;
  receivedMs: number;
}

export interface ReplyCache {
  /** Runs `readAll`. The queries that it reads are polled from then on, and all others dropped. */
  collectQueries: <TResult>(readAll: (read: ReadQuery) => TResult) => TResult;
  /** The datagrams of the next round. Replies to earlier rounds are ignored from now on. */
  takeDueDatagrams: () => Uint8Array[];
  applyReply: (message: OscMessage) => 'applied' | 'ignored' | 'malformed' | 'moved';
  /** Reads `query` again in the next round. */
  refreshQuery: (query: LiveQuery<unknown>) => void;
  /** Like `refreshQuery`, and ignores a reply that is under way, which would predate a write. */
  expireQuery: (query: LiveQuery<unknown>) => void;
  expireGuards: () => void;
  markUnconfirmed: () => void;
  /** The key of a query that Live should answer and keeps not answering. */
  findUnansweredKey: () => string | undefined;
}

function isDue(entry: Entry, timeMs: number): boolean {
  const { options, missCount } = entry;
  if (options.isBlocked) return false;
  if (missCount > 0 && (options.role === 'fallible' || missCount >= MAX_MISS_COUNT)) {
    const retryMs = Math.min(FALLIBLE_RETRY_MS * 2 ** (missCount - 1), MAX_FALLIBLE_RETRY_MS);
    return timeMs - entry.requestedMs >= retryMs;
  }
  return !entry.isConfirmed || timeMs - entry.receivedMs >= options.maxAgeMs;
}

function createEntry(query: LiveQuery<unknown>, options: ReadOptions): Entry {
  const packet = encodeOscMessage(query.createMessage());
  const times = { requestedMs: -Infinity, receivedMs: -Infinity };
  return { query, options, packet, value: undefined, isConfirmed: false, missCount: 0, ...times };
}

export function createReplyCache(clock: Clock): ReplyCache {
  let entries = new Map<string, Entry>();
  /** By reply key. A reply repeats its address and indexes, and has no request id. */
  const requestedEntries = new Map<string, Entry>();

  function applyValues(entry: Entry, args: OscValue[]): 'applied' | 'malformed' | 'moved' {
    const value = entry.query.parse(args);
    if (value === undefined) {
      entry.isConfirmed = false;
      return 'malformed';
    }
    const identity = entry.options.getIdentity?.(args);
    const hasMoved = entry.isConfirmed && identity !== entry.identity;
    const receivedMs = clock.getTimeMs();
    Object.assign(entry, { value, identity, receivedMs, isConfirmed: true, missCount: 0 });
    return hasMoved ? 'moved' : 'applied';
  }

  function refreshQuery({ key }: LiveQuery<unknown>): void {
    const entry = entries.get(key);
    if (entry) Object.assign(entry, { receivedMs: -Infinity, missCount: 0 });
  }

  return {
    collectQueries(readAll) {
      const previousEntries = entries;
      entries = new Map();
      return readAll(<TValue>(query: LiveQuery<TValue>, options: ReadOptions) => {
        const { key } = query;
        const entry = entries.get(key) ?? previousEntries.get(key) ?? createEntry(query, options);
        if (!entries.has(key)) entry.options = options;
        entries.set(key, entry);
        // An entry's value comes from the parser of the query with its key.
        return entry as Reading<TValue>;
      });
    },
    takeDueDatagrams() {
      const timeMs = clock.getTimeMs();
      const dueEntries = [...entries.values()].filter((entry) => isDue(entry, timeMs));
      requestedEntries.clear();
      for (const entry of dueEntries) {
        requestedEntries.set(entry.query.replyKey, entry);
        entry.requestedMs = timeMs;
        if (++entry.missCount >= MAX_MISS_COUNT) entry.isConfirmed = false;
      }
      const listPackets = (role: ReadOptions['role']): Uint8Array[] =>
        dueEntries.filter(({ options }) => options.role === role).map(({ packet }) => packet);
      const bundles = packBundles([...listPackets('guard'), ...listPackets(undefined)]);
      return [...bundles, ...listPackets('fallible')];
    },
    applyReply(message) {
      const reply = findRepliedQuery(requestedEntries, message);
      return reply ? applyValues(reply.item, reply.values) : 'ignored';
    },
    refreshQuery,
    expireQuery(query) {
      requestedEntries.delete(query.replyKey);
      refreshQuery(query);
    },
    expireGuards() {
      for (const entry of entries.values()) {
        if (entry.options.role === 'guard') entry.receivedMs = -Infinity;
      }
    },
    markUnconfirmed() {
      for (const entry of entries.values()) {
        Object.assign(entry, { isConfirmed: false, missCount: 0 });
      }
    },
    findUnansweredKey: () =>
      [...entries.values()].find(
        ({ missCount, options }) => missCount >= MAX_MISS_COUNT && options.role !== 'fallible'
      )?.query.key,
  };
}
