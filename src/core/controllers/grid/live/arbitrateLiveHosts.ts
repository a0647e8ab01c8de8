import type { LiveHost } from './liveHost';

/**
 * Replies arrive on one fixed port and carry no request id, so two sessions would read each other's.
 * Preempts all of `hosts` but the first that needs that port.
 */
export function arbitrateLiveHosts(hosts: readonly LiveHost[]): void {
  const holder = hosts.find((host) => host.needsReplyPort());
  for (const host of hosts) host.setPreempted(host !== holder && host.needsReplyPort());
}
