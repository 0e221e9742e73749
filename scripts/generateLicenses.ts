import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

interface Manifest {
  name: string;
  homepage?: string;
  repository?: string | { url: string };
}

interface LicensedWork {
  name: string;
  license: string;
  isFont: boolean;
  text: string;
}

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = 'src/generated/licenses.json';
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

const FONTS = [
  { name: 'M PLUS Rounded 1c', licensePath: 'src/assets/fonts/RoundedMplus1c-OFL.txt' },
  { name: 'Yusei Magic', licensePath: 'src/assets/fonts/YuseiMagic-OFL.txt' },
];

/** Production packages depend on these build tools, but none of their code is in the app. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build-cache-provider|metro|schema-utils)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(commander|expo-modules-autolinking|metro-source-map|tinyglobby|xml2js|yargs)$/,
];

function readText(...relativePath: string[]): string {
  return readFileSync(path.join(ROOT_DIRECTORY, ...relativePath), 'utf8');
}

/** Keyed by directory, such as `node_modules/joi`. The app itself has the empty key. */
const LOCKED_PACKAGES: Record<string, LockedPackage> = JSON.parse(
  readText('package-lock.json'),
).packages;

/** Finds `name` in the nearest node_modules at or above `directory`, as Node does. */
function resolveDependency(directory: string, name: string): string {
  const candidate = path.posix.join(directory, 'node_modules', name);
  if (candidate in LOCKED_PACKAGES) {
    return candidate;
  }
  if (directory === '.') {
    throw new Error(`package-lock.json has no entry for the dependency ${name}`);
  }
  return resolveDependency(path.posix.dirname(directory), name);
}

/** Skips optional dependencies, whose installation depends on the machine. */
function listPackageDirectories(): string[] {
  const directories = new Set(['']);
  for (const directory of directories) {
    Object.keys(LOCKED_PACKAGES[directory]?.dependencies ?? {})
      .filter((name) => !BUILD_TOOLS.some((pattern) => pattern.test(name)))
      .forEach((name) => directories.add(resolveDependency(directory, name)));
  }
  return [...directories].slice(1);
}

/** Joins hard-wrapped lines and drops horizontal rules, so that the text fits a phone. */
function reflowText(text: string): string {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** For a package that is published without a licence file. */
function describeDeclaredLicense(license: string, { homepage, repository }: Manifest): string {
  const source = homepage ?? (typeof repository === 'object' ? repository.url : repository);
  return `SPDX-License-Identifier: ${license}\n\n${source ?? ''}`;
}

function readPackage(directory: string): LicensedWork {
  const license = LOCKED_PACKAGES[directory]?.license;
  if (!license) {
    throw new Error(`${directory} has no license field in package-lock.json`);
  }
  const manifest: Manifest = JSON.parse(readText(directory, 'package.json'));
  const text = readdirSync(path.join(ROOT_DIRECTORY, directory))
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => readText(directory, fileName))
    .join('\n\n');
  return {
    name: manifest.name,
    license,
    isFont: false,
    text: text || describeDeclaredLicense(license, manifest),
  };
}

function listWorks(): LicensedWork[] {
  const fonts = FONTS.map(({ name, licensePath }) => ({
    name,
    license: 'OFL-1.1',
    isFont: true,
    text: readText(licensePath),
  }));
  // Code unit order, because localeCompare depends on the machine's locale data.
  const packages = listPackageDirectories()
    .map(readPackage)
    .sort((first, second) => Number(first.name > second.name) - Number(first.name < second.name));
  return [...fonts, ...packages];
}

function main(): void {
  const worksById = new Map<string, object>();
  const texts: Record<string, string> = {};
  for (const { text, ...work } of listWorks()) {
    const reflowedText = reflowText(text);
    const textId = createHash('sha256').update(reflowedText).digest('hex').slice(0, 12);
    const id = `${work.name}:${textId}`;
    texts[textId] = reflowedText;
    worksById.set(id, { id, ...work, textId });
  }
  const json = JSON.stringify({ works: [...worksById.values()], texts }, null, 2);
  writeFileSync(path.join(ROOT_DIRECTORY, OUTPUT_PATH), `${json}\n`);
  console.log(`${OUTPUT_PATH}: ${worksById.size} works, ${Object.keys(texts).length} texts`);
}

main();
