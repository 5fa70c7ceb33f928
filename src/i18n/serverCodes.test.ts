import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createI18n } from '.';
import { common } from './en';

const serverDirectory = path.join(__dirname, '../../server');

function readServerFile(relativePath) {
  return readFileSync(path.join(serverDirectory, relativePath), 'utf8');
}

function readServerFiles(directory, namePattern) {
  return readdirSync(path.join(serverDirectory, directory), { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readServerFile(path.join(directory, name)))
    .join('\n');
}

function listMatches(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))];
}

describe.each(['en', 'es'])('the %s catalog', (language) => {
  const i18n = createI18n(language);
  const hasText = (key, ns = 'translation') =>
    typeof i18n.getResource(language, ns, key) === 'string';
  const goSource = readServerFiles('internal', /(?<!_test|\.gen)\.go$/);
  // The sign-in page is the server's, and so are the sentences for its refusals.
  const signInPageCodes = listMatches(
    readServerFile(
      `internal/localization/locales/accounts.${language}.yaml`,
    ).match(/^ {2}errors:\n( {4}.*\n)+/m)[0],
    /^ {4}(\w+):/gm,
  );

  it.each([
    [
      'an apperror argument',
      goSource,
      /apperror\.(?:Invalid\(|Forbidden\(|Conflict\(|New\([\w.]+,)\s*"(\w+)"/g,
    ],
    ['a code constant', goSource, /\b[cC]ode[A-Z]\w* += "([a-z_]+)"/g],
    ['a blocked reason', goSource, /BlockedReason{Code: "(\w+)"/g],
    [
      'a unique constraint',
      readServerFiles('migrations', /\.sql$/),
      /\b(\w+_taken)\b/g,
    ],
  ])('has a sentence for every error code that is %s', (_, source, pattern) => {
    const codes = listMatches(source, pattern);

    expect(codes).not.toEqual([]);
    expect(
      codes.filter(
        (code) =>
          !hasText(code, 'errors') &&
          !(code in common.conflicts) &&
          !signInPageCodes.includes(code),
      ),
    ).toEqual([]);
  });

  it('has a sentence for every audit action', () => {
    const actions = listMatches(
      readServerFile('internal/api/api.gen.go'),
      / AuditAction = "(.+)"/g,
    );

    expect(actions).toContain('shift.awarded');
    expect(
      actions.filter((action) => !hasText(`audit.actions.${action}`)),
    ).toEqual([]);
  });
});
