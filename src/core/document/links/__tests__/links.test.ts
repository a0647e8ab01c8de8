import fc from 'fast-check';

import { idSchema } from '@/core/common/fieldSchemas';
import { createControllerLink, parseLink } from '../links';

test('creates the controller link', () => {
  expect(createControllerLink('Ab-1')).toBe('faderloom://controller/Ab-1');
});

test.each([
  'faderloom://controller/Ab-1',
  'faderloom://controller/Ab-1/',
  'FADERLOOM://controller/Ab-1',
  'faderloom://controller/Ab-1?send=B0077F#top',
])('reads only the id from %s', (url) => {
  expect(parseLink(url)).toEqual({ kind: 'controller', controllerId: 'Ab-1' });
});

test.each([
  'faderloom://controller',
  'faderloom://controller/',
  'faderloom://controller/a/delete',
  'faderloom://controller/..%2Fsettings',
  `faderloom://controller/${'a'.repeat(65)}`,
])('finds no id in %s', (url) => {
  expect(parseLink(url)).toEqual({ kind: 'controller', controllerId: undefined });
});

test.each(['file:///Inbox/Mix.tosc', 'content://downloads/12'])('treats %s as a file', (uri) => {
  expect(parseLink(uri)).toEqual({ kind: 'file', uri });
});

test.each([
  '',
  'faderloom://',
  'faderloom://expo-development-client/?url=x',
  'https://controller/a',
])('ignores "%s"', (url) => {
  expect(parseLink(url)).toBeUndefined();
});

test('never yields an invalid id', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const link = parseLink(createControllerLink(text));
      return (
        link?.kind === 'controller' && idSchema.optional().safeParse(link.controllerId).success
      );
    })
  );
});

test('reads any URL as nothing, a file, or a link whose id is a whole path segment', () => {
  const parts = ['faderloom://', 'FILE://', 'controller', 'a', '..', '%2F', ...'/?#\n\0'];
  const suffix = fc.string({ unit: fc.constantFrom(...parts), maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom('', 'faderloom://controller/'), suffix, (prefix, text) => {
      const link = parseLink(prefix + text);
      if (link?.kind === 'file') return text.startsWith('FILE://');
      const controllerId = link?.controllerId;
      return controllerId === undefined || (prefix + text).split(/[/?#]/)[3] === controllerId;
    }),
    { numRuns: 2_000 }
  );
});
