import recordedInputs from '../../test/fixtures/configurationInputs.json';
import { parseConfiguration } from './configuration';

const apiUrl = 'https://203.0.113.5:41873/Qm4x7Tz0aLk2_-9fJw1sBg';
const certSha256 = '9F2C41D07B5AE6883C10F4D2A79B6E05C3D81F47A2B90E6D5C4F3A1827B6D0E4';
const JSON_TEXT = JSON.stringify({ apiUrl, certSha256 });
const ACCESS_TXT = `certSha256:${certSha256}\napiUrl:${apiUrl}`;
const EXPECTED_RESULT = { ok: true, value: { apiUrl, certSha256 } };

const wrapLines = (text, width) => text.replace(new RegExp(`(.{${width}})(?=.)`, 'g'), '$1\n');

it.each(recordedInputs)('handles $name', ({ input, expected }) => {
  expect(parseConfiguration(input)).toEqual(expected);
});

it.each([
  ['a code block', `\`\`\`json\n${JSON_TEXT}\n\`\`\``],
  ['JSON inside a JSON string', JSON.stringify(JSON_TEXT)],
  ['the same configuration twice', `${JSON_TEXT}\n${ACCESS_TXT}`],
  ['zero-width characters', JSON_TEXT.replaceAll('7', '7\u200b')],
  ['no-break spaces', ACCESS_TXT.replace('apiUrl:', 'apiUrl:\u00a0')],
  ['tabs after the labels', ACCESS_TXT.replace('certSha256:', 'certSha256:\t')],
  ['access.txt between shell prompts', `root@vps:~# cat access.txt\n${ACCESS_TXT}\nroot@vps:~#`],
  ['access.txt followed by a word', `${ACCESS_TXT}\nThanks`],
  ['wrapped access.txt with trailing spaces', wrapLines(ACCESS_TXT, 40).replaceAll('\n', '  \n')],
])('reads %s', (_description, input) => {
  expect(parseConfiguration(input)).toEqual(EXPECTED_RESULT);
});

it.each([
  ['JSON', JSON_TEXT],
  ['access.txt', `${ACCESS_TXT}\nroot@vps:~#`],
])('reads %s that is wrapped at any width', (_format, text) => {
  for (let width = 20; width <= 100; width += 1) {
    expect(parseConfiguration(wrapLines(text, width))).toEqual(EXPECTED_RESULT);
  }
});

it.each([
  'https://host:99999/secret',
  'https://user@host/secret',
  'https://host/secret?query',
  'https:///secret',
])('rejects the apiUrl %s', malformedUrl => {
  const input = JSON.stringify({ apiUrl: malformedUrl, certSha256 });

  expect(parseConfiguration(input).error).toBe('apiUrlMalformed');
});

it('refuses a valid configuration inside more than 16 KB of text', () => {
  expect(parseConfiguration(JSON_TEXT.padEnd(16 * 1024 + 1)).error).toBe('tooLarge');
});
