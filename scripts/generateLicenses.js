// Writes src/content/licenses.json from the installed production dependencies.
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LICENSES_PATH = path.join(ROOT_DIRECTORY, 'src/content/licenses.json');

// Dependencies of Expo and React Native that run only on the developer's computer.
const BUILD_TOOL_PATTERN = new RegExp(
  [
    '^@types/',
    '^@babel/(?!runtime)',
    '^@expo/(cli|config|devtools|env|fingerprint|image-utils|json-file|local-build|metro|plist)',
    '^@expo/(prebuild-config|require-utils|schema-utils|spawn-async)',
    '^@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '^(@jest/|babel-|jest-|metro-|hermes-compiler|expo-modules-autolinking|react-devtools-core)',
    '^(chalk|commander|glob|semver|tinyglobby|ws|yargs)$',
  ].join('|')
);

/** Finds `name` as Node does, starting in `parentDirectory`. */
function findPackageDirectory(name, parentDirectory) {
  const candidate = path.join(parentDirectory, 'node_modules', name);
  if (fs.existsSync(candidate)) return candidate;
  if (parentDirectory === ROOT_DIRECTORY) throw new Error(`package "${name}" is not installed`);
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function readManifest(directory) {
  return JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readLicenseText(directory) {
  return fs
    .readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|copying|notice)/i.test(fileName))
    .sort()
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n')
    .replace(/\r/g, '')
    .replace(/^[ \t]+|[ \t]+$/gm, '')
    .replace(/(?<!\n)\n(?!\n)/g, ' ')
    .trim();
}

function collectPackages(directory, packagesByName) {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (packagesByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const packageDirectory = findPackageDirectory(name, directory);
    packagesByName.set(name, packageDirectory);
    collectPackages(packageDirectory, packagesByName);
  }
  return packagesByName;
}

const texts = [];
const packages = [...collectPackages(ROOT_DIRECTORY, new Map())]
  .sort(([first], [second]) => (first < second ? -1 : 1))
  .map(([name, directory]) => {
    const text = readLicenseText(directory);
    if (!texts.includes(text)) texts.push(text);
    const { license = 'See text' } = readManifest(directory);
    return { name, license, textIndex: texts.indexOf(text) };
  });

// The icon package's MIT license covers its code. The font inside it has its own license.
const apacheText = readLicenseText(findPackageDirectory('typescript', ROOT_DIRECTORY));
packages.push({
  name: 'Material Design Icons, by Pictogrammers',
  license: 'Apache-2.0',
  textIndex: texts.push(apacheText) - 1,
});

fs.writeFileSync(LICENSES_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
