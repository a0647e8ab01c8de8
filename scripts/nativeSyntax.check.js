// Parses every Swift and Kotlin file. This finds syntax errors only: nothing is compiled.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const LANGUAGES = { '.swift': 'swift', '.kt': 'kotlin' };

registerDynamicLanguage({
  swift: require('@ast-grep/lang-swift'),
  kotlin: require('@ast-grep/lang-kotlin'),
});

function listErrorLines(node) {
  const { start, end } = node.range();
  // The parser represents a missing token as an empty leaf.
  const isMissing = node.isLeaf() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissing) return [start.line + 1];
  return node.children().flatMap(listErrorLines);
}

function listNativeFiles(directory) {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
    .filter((file) => path.extname(file) in LANGUAGES && !file.includes('android/build/'))
    .map((file) => path.join(directory, file));
}

function readProjectFile(file) {
  return readFileSync(path.join(PROJECT_ROOT, file), 'utf8');
}

function listMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

/** The functions of the module's interface, except those documented as `otherPlatform` only. */
function listDeclaredFunctions(source, otherPlatform) {
  const body = source.slice(source.search(/export interface \w+Module /));
  const exclusiveMember = new RegExp(`/\\*\\* ${otherPlatform} only.*\\n.*`, 'g');
  return listMatches(body.replace(exclusiveMember, ''), /^ {2}(\w+): \(/gm);
}

for (const [language, source] of [
  ['swift', 'func send() {\n  if true {\n}'],
  ['kotlin', 'fun send() {\n  if (true) {\n}'],
]) {
  test(`the ${language} parser reports a missing brace`, () => {
    assert.notDeepEqual(listErrorLines(parse(language, source).root()), []);
  });
}

for (const file of ['modules', 'plugins'].flatMap(listNativeFiles)) {
  test(`${file} parses`, () => {
    const root = parse(LANGUAGES[path.extname(file)], readProjectFile(file)).root();
    assert.deepEqual(listErrorLines(root), []);
  });
}

for (const [directory, moduleName] of [
  ['modules/midi-transport', 'MidiTransportModule'],
  ['modules/app-integration', 'AppIntegrationModule'],
]) {
  const declaration = readProjectFile(`${directory}/${moduleName}.ts`);
  for (const [extension, otherPlatform] of [
    ['.swift', 'Android'],
    ['.kt', 'iOS'],
  ]) {
    const source = listNativeFiles(directory)
      .filter((file) => file.endsWith(extension))
      .map(readProjectFile)
      .join('\n');

    test(`${moduleName}${extension} defines the functions that TypeScript declares`, () => {
      assert.deepEqual(
        listMatches(source, /Function(?:<.*>)?\("(\w+)"\)/g),
        listDeclaredFunctions(declaration, otherPlatform)
      );
    });

    test(`${moduleName}${extension} uses the event names that TypeScript declares`, () => {
      assert.deepEqual(
        listMatches(source, /"(on[A-Z]\w+)"/g),
        listMatches(declaration, /^ {2}(on[A-Z]\w+):/gm)
      );
    });
  }
}
