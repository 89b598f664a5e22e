import { object, string } from 'yup';
import { parseApiUrl } from './apiUrl';
import { createFailure, createSuccess, type Result } from './result';
import type { ServerConfiguration } from './server';
import { validateInput } from './validation';

const MAX_CONFIGURATION_LENGTH = 16 * 1024;

const FIELD_ERRORS = [
  'apiUrlMissing',
  'fingerprintMissing',
  'apiUrlNotHttps',
  'fingerprintMalformed',
] as const;

export type ConfigurationError =
  | (typeof FIELD_ERRORS)[number]
  | 'apiUrlMalformed'
  | 'tooLarge'
  | 'notConfiguration'
  | 'accessKey'
  | 'multipleConfigurations';

const configurationSchema = object({
  apiUrl: string()
    .required('apiUrlMissing')
    .matches(/^https:/i, 'apiUrlNotHttps'),
  certSha256: string()
    .transform((value: string) => value.replaceAll(':', '').toUpperCase())
    .required('fingerprintMissing')
    .matches(/^[0-9A-F]{64}$/, 'fingerprintMalformed'),
});

// eslint-disable-next-line no-control-regex -- An ANSI color sequence starts with ESC.
const ANSI_COLOR_PATTERN = /\u001b\[[\d;]*m/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const QUOTE_PATTERN = /['`‘’“”„«»]/g;

/** Removes what terminals, messengers and JSON encoders add to the text. */
function removeFormatting(input: string): string {
  return input
    .replace(ANSI_COLOR_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(QUOTE_PATTERN, '"')
    .replace(/\\(["/])/g, '$1')
    .replace(/\s+/g, whitespace => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .trim();
}

/**
 * Undoes the hard line wraps of a narrow terminal. In JSON no whitespace is significant. In
 * access.txt line breaks are, so the width is taken from the fingerprint, whose length is known.
 */
function joinWrappedLines(text: string): string {
  const wrapWidth = /^certSha256:[0-9a-f]{1,63}$/im.exec(text)?.[0].length;
  return text
    .replace(/\{[^{}]*\}/g, json => json.replace(/\s/g, ''))
    .replace(/^(\S+)\n(?!apiUrl|certSha256)(?=[\w:/.[\]-]+$)/gm, (match, line: string) =>
      line.length === wrapWidth ? line : match,
    );
}

/** Returns the distinct values of `"fieldName": "value"` and `fieldName:value` in `text`. */
function findFieldValues(text: string, fieldName: keyof ServerConfiguration): string[] {
  const pattern = new RegExp(`${fieldName}"? *: *(?:"([^"]*)"|"?([^\\s",}]+))`, 'gi');
  const values = Array.from(text.matchAll(pattern), ([, quoted = '', unquoted = '']) =>
    (quoted + unquoted).replace(/\s/g, ''),
  );
  return [...new Set(values)];
}

function diagnoseUnlabeledText(text: string): ConfigurationError {
  if (/\bss(conf)?:\/\//i.test(text)) {
    return 'accessKey';
  }
  return /^https?:\/\/\S+$/i.test(text) ? 'fingerprintMissing' : 'notConfiguration';
}

/** Extracts one configuration from the installer's JSON or access.txt, with any text around it. */
export function parseConfiguration(input: string): Result<ServerConfiguration, ConfigurationError> {
  if (input.length > MAX_CONFIGURATION_LENGTH) {
    return createFailure('tooLarge');
  }
  const text = joinWrappedLines(removeFormatting(input));
  const apiUrls = findFieldValues(text, 'apiUrl');
  const fingerprints = findFieldValues(text, 'certSha256');
  if (apiUrls.length === 0 && fingerprints.length === 0) {
    return createFailure(diagnoseUnlabeledText(text));
  }
  if (apiUrls.length > 1 || fingerprints.length > 1) {
    return createFailure('multipleConfigurations');
  }

  const candidate = { apiUrl: apiUrls[0], certSha256: fingerprints[0] };
  const fields = validateInput(configurationSchema, candidate, FIELD_ERRORS);
  if (!fields.ok) {
    return fields;
  }
  const url = parseApiUrl(fields.value.apiUrl);
  if (url === null) {
    return createFailure('apiUrlMalformed');
  }
  return createSuccess({
    apiUrl: `https://${url.authority}${url.secretPath}`,
    certSha256: fields.value.certSha256,
  });
}

/** Returns the configuration in the form that the installer prints. */
export function serializeConfiguration({ apiUrl, certSha256 }: ServerConfiguration): string {
  return JSON.stringify({ apiUrl, certSha256 });
}
