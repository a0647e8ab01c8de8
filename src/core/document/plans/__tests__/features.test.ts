import { listLockedFeatures } from '../features';

test('lists a locked feature of the highest plan first', () => {
  expect(listLockedFeatures('essential', ['advancedTemplates', 'customDawButtons'])).toEqual([
    'customDawButtons',
    'advancedTemplates',
  ]);
});
