// A received pattern is compiled to a RegExp, which runs natively also on Hermes. Every choice in
// it is inside a lookahead, which never backtracks, so no pattern takes exponential time.

/** Both bound the work that one received pattern can cause. */
const MAX_PATTERN_LENGTH = 512;
const MAX_EXPANDED_PART_LENGTH = 1_024;

const ALTERNATIVES_TOKEN = /\{[^}]*\}|\[[^\]]*\]|[^]/g;
const CHARACTER_TOKEN = /\[[^\]]*\]|[^]/g;
/** A run of `*` outside a character class. */
const WILDCARD = /\*+(?![^[]*\])/;

export function isOscPattern(address: string): boolean {
  return /[*?[{]/.test(address);
}

function escapeText(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|-]/g, '\\$&');
}

/** `part` once for each combination of its `{a,b}` lists. Undefined when that is too long. */
function expandAlternatives(part: string): string[] | undefined {
  let expansions = [''];
  for (const token of part.match(ALTERNATIVES_TOKEN) ?? []) {
    const alternatives = /^\{.*\}$/.test(token) ? token.slice(1, -1).split(',') : [token];
    expansions = expansions.flatMap((start) => alternatives.map((end) => start + end));
    if (expansions.join().length > MAX_EXPANDED_PART_LENGTH) return undefined;
  }
  return expansions;
}

/** `token` is `?`, a class such as `[!a-z0]`, or a literal character. */
function compileCharacter(token: string): string {
  if (token === '?') return '[^/]';
  if (token.length === 1) return escapeText(token);
  const isNegated = token.startsWith('[!');
  const ranges = (token.slice(isNegated ? 2 : 1, -1).match(/.-.|./g) ?? [])
    .filter((range) => range.slice(0, 1) <= range.slice(-1))
    .map((range) => `${escapeText(range.slice(0, 1))}-${escapeText(range.slice(-1))}`);
  return `(?!/)[${isNegated ? '^' : ''}${ranges.join('')}]`;
}

/**
 * The text between two wildcards has a fixed length, so its first occurrence is the only one to
 * try. `takeGroupNumber` numbers the capture groups of the whole expression.
 */
function compileExpansion(expansion: string, takeGroupNumber: () => number): string {
  const chunks = expansion.split(WILDCARD);
  const sources = chunks.map((chunk, index) => {
    const source = (chunk.match(CHARACTER_TOKEN) ?? []).map(compileCharacter).join('');
    if (index === 0) return source;
    if (index === chunks.length - 1) return `[^/]*${source}`;
    return `(?=([^/]*?${source}))\\${takeGroupNumber()}`;
  });
  return sources.join('');
}

/** Compiles a received OSC 1.0 address pattern into a test of literal addresses. */
export function createOscAddressMatcher(pattern: string): (address: string) => boolean {
  if (pattern.length > MAX_PATTERN_LENGTH) return () => false;
  let groupCount = 0;
  const partSources = pattern.split('/').map((part) => {
    if (!isOscPattern(part)) return escapeText(part);
    const sources = expandAlternatives(part)?.map((expansion) =>
      compileExpansion(expansion, () => ++groupCount)
    );
    return sources ? `(?=(?:${sources.join('|')})(?:/|$))[^/]*` : '(?!)';
  });
  const expression = new RegExp(`^${partSources.join('/')}$`);
  return (address) => expression.test(address);
}
