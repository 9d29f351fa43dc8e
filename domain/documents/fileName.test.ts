import { normalizeFileName, splitFileName } from './fileName';

test.each([
  ['Plan rev. C.PDF', 'Plan rev. C', '.PDF'],
  ['Minutes 11.01.2027', 'Minutes 11.01.2027', ''],
  ['backup.7z', 'backup', '.7z'],
])('splits %s', (name, stem, suffix) => {
  expect(splitFileName(name)).toEqual({ stem, suffix });
});

test('adds the extension to a name without one', () => {
  expect(normalizeFileName('Minutes 11.01.2027', 'pdf')).toBe('Minutes 11.01.2027.pdf');
});

test('shortens a long name and keeps its extension', () => {
  expect(normalizeFileName(`${'😀'.repeat(300)}.pdf`, 'pdf')).toBe(`${'😀'.repeat(251)}.pdf`);
});
