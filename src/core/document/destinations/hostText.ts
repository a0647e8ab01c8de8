import { z } from 'zod';

import { udpPortSchema } from '@/core/common/fieldSchemas';

export interface HostAddress {
  host: string;
  /** Present when the text ended in `:port`. */
  port: number | undefined;
}

const HOST_AND_PORT_PATTERN = /^([\w-]+(?:\.[\w-]+)*\.?)(?::(\d+))?$/;
const MAX_HOST_LENGTH = 253;

function findProblem(host: string | undefined, port: number | undefined): string | undefined {
  if (host === undefined || host.length > MAX_HOST_LENGTH) {
    return 'Enter an address such as 192.168.1.20 or studio.local.';
  }
  if (/^[\d.]+$/.test(host) && !z.ipv4().safeParse(host).success) {
    return 'An IP address has four numbers from 0 to 255, such as 192.168.1.20.';
  }
  return udpPortSchema.optional().safeParse(port).error?.issues[0]?.message;
}

/** A typed host name or IPv4 address with an optional port. Stricter than the stored `hostSchema`. */
export const hostTextSchema = z.string().transform((text, context): HostAddress => {
  const [, host, portText] = HOST_AND_PORT_PATTERN.exec(text.trim()) ?? [];
  const port = portText === undefined ? undefined : Number(portText);
  const message = findProblem(host, port);
  if (host !== undefined && message === undefined) return { host, port };
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});
