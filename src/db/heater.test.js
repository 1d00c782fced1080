import { textError } from './heater';

test.each([
  ['composed accents', '\u00e9'],
  ['separately typed accents', 'e\u0301'],
  ['emoji', '😀'],
  ['letters that normalising splits', '\u095b'],
])('a label takes 60 %s, and not 61', (_, letter) => {
  expect(textError('label', letter.repeat(60), 'draft')).toBeNull();
  expect(textError('label', letter.repeat(61), 'draft').message).toBe(
    '1 character too many. The limit is 60.',
  );
});
