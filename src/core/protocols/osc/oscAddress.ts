/** Bounds the work that one received pattern can cause. */
const MAX_PATTERN_LENGTH = 512;
const TOKEN_PATTERN = /\*+|\[[^\]]*\]|\{[^}]*\}|[^]/g;

/** Returns every offset at which the token can end when it starts at `offset` of `address`. */
type TokenMatcher = (address: string, offset: number) => number[];

export function isOscPattern(address: string): boolean {
  return /[*?[{]/.test(address);
}

/** `characterClass` is the text between the brackets, such as `!a-z0`. */
function includesCharacter(characterClass: string, character: string): boolean {
  const isNegated = characterClass.startsWith('!');
  const ranges = characterClass.slice(isNegated ? 1 : 0).match(/.-.|./g) ?? [];
  const isListed = ranges.some(
    (range) => character >= range.slice(0, 1) && character <= range.slice(-1)
  );
  return isListed !== isNegated;
}

function matchWildcard(address: string, offset: number): number[] {
  const separatorOffset = address.indexOf('/', offset);
  const partEnd = separatorOffset === -1 ? address.length : separatorOffset;
  return Array.from({ length: partEnd - offset + 1 }, (_, length) => offset + length);
}

function createTokenMatcher(token: string): TokenMatcher {
  if (token.startsWith('*')) return matchWildcard;
  if (token === '?' || /^\[.*\]$/.test(token)) {
    return (address, offset) => {
      const character = address[offset] ?? '/';
      const isMatch = token === '?' || includesCharacter(token.slice(1, -1), character);
      return isMatch && character !== '/' ? [offset + 1] : [];
    };
  }
  const alternatives = /^\{.*\}$/.test(token) ? token.slice(1, -1).split(',') : [token];
  return (address, offset) =>
    alternatives
      .filter((alternative) => address.startsWith(alternative, offset))
      .map((alternative) => offset + alternative.length);
}

/**
 * Compiles a received OSC 1.0 address pattern into a test of literal addresses. It tracks the set
 * of reachable offsets, because a RegExp built from network input can backtrack exponentially.
 */
export function createOscAddressMatcher(pattern: string): (address: string) => boolean {
  if (pattern.length > MAX_PATTERN_LENGTH) return () => false;
  const matchers = (pattern.match(TOKEN_PATTERN) ?? []).map(createTokenMatcher);
  return (address) => {
    let offsets = [0];
    for (const matchToken of matchers) {
      offsets = [...new Set(offsets.flatMap((offset) => matchToken(address, offset)))];
      if (offsets.length === 0) return false;
    }
    return offsets.includes(address.length);
  };
}
