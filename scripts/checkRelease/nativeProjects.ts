import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, PROJECT_ROOT, runInTemporaryDirectory, runTool } from './project';

const PREBUILD_INPUTS = ['.gitignore', 'app.config.ts', 'package.json', 'plugins', 'src'];

/** `pod install` writes these, and prebuild does not. */
const COCOAPODS_OUTPUT = /^ios\/(Podfile\.lock$|\w+\.xcworkspace\/)/;

function runGit(directory: string, args: string[]): string {
  return execFileSync('git', args, { cwd: directory, encoding: 'utf8', stdio: 'pipe' });
}

/** Lists through Git to skip ignored build output. */
function listNativeFiles(root: string): string[] {
  return runGit(root, ['ls-files', '--cached', '--others', '--exclude-standard', ...PLATFORMS])
    .split('\n')
    .filter((file) => file !== '' && !COCOAPODS_OUTPUT.test(file));
}

/** Prebuild gives Xcode objects random ids. This numbers them by first appearance. */
function normalizeXcodeIds(project: string): string {
  const idPattern = /\b[0-9A-F]{24}\b/g;
  const ids = [...new Set(project.match(idPattern))];
  return project.replace(idPattern, (id) => String(ids.indexOf(id)));
}

function readNormalizedFile(root: string, file: string): string | undefined {
  const filePath = path.join(root, file);
  if (!existsSync(filePath)) {
    return undefined;
  }
  // latin1 maps each byte to one character, so binary files compare exactly.
  const content = readFileSync(filePath, 'latin1');
  return file.endsWith('.pbxproj') ? normalizeXcodeIds(content) : content;
}

function generateNativeProjects(root: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(root, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(root, 'node_modules'));
  runTool('expo', ['prebuild', root, '--no-install']);
  runGit(root, ['init']);
}

/** Generates the projects in a copy, which leaves the working tree unchanged. */
export function checkNativeProjects(): string[] {
  return runInTemporaryDirectory((copyRoot) => {
    generateNativeProjects(copyRoot);
    const files = new Set([...listNativeFiles(PROJECT_ROOT), ...listNativeFiles(copyRoot)]);
    return [...files]
      .filter(
        (file) => readNormalizedFile(PROJECT_ROOT, file) !== readNormalizedFile(copyRoot, file),
      )
      .map((file) => `${file} differs from the output of "npm run generate:native"`);
  });
}
