// Brings the catalogues into step with the source and lists what is left to translate. With --check it writes nothing.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { isSelectElement, parse } from '@formatjs/icu-messageformat-parser';
import { catalogueKey, TRANSLATED_LANGUAGES } from '@vanward/shared';
import ts from 'typescript';
import { TRANSLATORS, valueNames } from './wordRules.js';

const SOURCES = {
  'packages/shared': ['src'],
  'packages/server': ['src'],
  'packages/mobile': ['src', 'web'],
};

function keysIn(file) {
  const keys = [];
  function visit(node) {
    if (
      ts.isCallExpression(node) &&
      TRANSLATORS.includes(node.expression.text)
    ) {
      const [message, values] = node.arguments;
      const context = values?.properties?.find(
        ({ name }) => name?.text === 'context'
      );
      if (ts.isStringLiteral(message))
        keys.push(catalogueKey(message.text, context?.initializer.text));
    }
    node.forEachChild(visit);
  }
  visit(
    ts.createSourceFile(
      file,
      readFileSync(file, 'utf8'),
      ts.ScriptTarget.Latest
    )
  );
  return keys;
}

const sourceFiles = folder =>
  readdirSync(folder, { recursive: true })
    .filter(file => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .map(file => `${folder}/${file}`);

const casesIn = elements =>
  elements.flatMap(element =>
    Object.entries(element.options ?? {}).flatMap(([name, { value }]) => [
      ...(isSelectElement(element) ? [name] : []),
      ...casesIn(value),
    ])
  );

/** The codes that a message selects by. A misspelt one would silently give the words for `other`. */
const casesOf = message => casesIn(parse(message, { ignoreTag: true }));

function faultOf(key, translation) {
  if (!translation) return 'Not translated';
  try {
    if (String(valueNames(translation)) !== String(valueNames(key)))
      return 'Other values than in English';
    if (casesOf(translation).some(name => !casesOf(key).includes(name)))
      return 'Selects by a code that English does not have';
  } catch (error) {
    return error.message;
  }
}

const onlyCheck = process.argv.includes('--check');
const faults = [];

for (const [workspace, folders] of Object.entries(SOURCES)) {
  const files = folders.flatMap(name => sourceFiles(`${workspace}/${name}`));
  const keys = [...new Set(files.flatMap(keysIn))].sort();
  for (const language of TRANSLATED_LANGUAGES) {
    const file = `${workspace}/locales/${language}.json`;
    const stored = existsSync(file) ? readFileSync(file, 'utf8') : '{}';
    const known = JSON.parse(stored);
    const entries = keys.map(key => [key, known[key] ?? '']);
    const text = `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
    if (!onlyCheck) writeFileSync(file, text);
    else if (text !== stored) faults.push(`${file}: Run "npm run catalogues".`);
    for (const [key, translation] of entries) {
      const fault = faultOf(key, translation);
      if (fault) faults.push(`${file}: ${fault}: ${key}`);
    }
  }
}

for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
