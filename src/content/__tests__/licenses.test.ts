import manifest from '../../../package.json';
import licenses from '../licenses.json';

test('lists every dependency of the app (run `npm run licenses` after adding one)', () => {
  const listedNames = licenses.packages.map(({ name }) => name);
  const missingNames = Object.keys(manifest.dependencies).filter(
    (name) => !listedNames.includes(name)
  );
  expect(missingNames).toEqual([]);
});
