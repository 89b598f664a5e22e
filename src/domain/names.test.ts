import { parseOptionalName, parseServerName } from './names';

it('turns a pasted name into one trimmed line', () => {
  expect(parseOptionalName(' Work\r\nphone\n').value).toBe('Work phone');
});

it('counts an emoji in a key name as one character', () => {
  expect(parseOptionalName('😀'.repeat(100)).ok).toBe(true);
});

it('counts an emoji in a server name as two characters, as the server does', () => {
  expect(parseServerName('😀'.repeat(51)).error).toBe('tooLong');
});
