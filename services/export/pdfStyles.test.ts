import { createFooterProperty } from './pdfStyles';

it('escapes the characters that would end the footer string', () => {
  expect(createFooterProperty("';\\")).toBe(String.raw`--footer: '\27 \3b \5c '`);
});
