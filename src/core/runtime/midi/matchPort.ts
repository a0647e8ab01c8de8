import type { PortInfo, PortReference } from '../ports';

/** Removes the numbers that systems add to tell equal names apart: "2- Synth", "Synth (2)". */
function normalizePortName(name: string): string {
  return name
    .toLowerCase()
    .replace(/^\d+\s*-\s*/, '')
    .replace(/(\s+#?\d+(:\d+)?|\s*\(\d+\)|\s*\[\d+\])$/, '')
    .trim();
}

/**
 * The ports that `reference` may mean: by id, else by name, else by normalized name. Only a
 * single match may be opened; with several, the user has to choose.
 */
export function listMatchingPorts(
  reference: PortReference,
  ports: readonly PortInfo[]
): PortInfo[] {
  const idMatches = ports.filter((port) => port.id === reference.id);
  if (idMatches.length > 0) return idMatches;
  const nameMatches = ports.filter((port) => port.name === reference.name);
  if (nameMatches.length > 0) return nameMatches;
  const normalizedName = normalizePortName(reference.name);
  // Network sessions are named by people: "Session 1" and "Session 2" are different destinations.
  return ports.filter(
    (port) => port.kind !== 'network' && normalizePortName(port.name) === normalizedName
  );
}

export function findPort(
  reference: PortReference,
  ports: readonly PortInfo[]
): PortInfo | undefined {
  const matches = listMatchingPorts(reference, ports);
  return matches.length === 1 ? matches[0] : undefined;
}
