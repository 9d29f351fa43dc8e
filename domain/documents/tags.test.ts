import { parseTags } from './tags';

test('splits tags at commas and semicolons', () => {
  expect(parseTags(' permit, north side;; rev C ,')).toEqual(['permit', 'north side', 'rev C']);
});

test('drops a tag that differs only in case', () => {
  expect(parseTags('Permit, permit')).toEqual(['Permit']);
});
