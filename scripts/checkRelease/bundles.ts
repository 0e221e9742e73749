import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, runInTemporaryDirectory, runTool, type Platform } from './project';

/** These bundles are inspected and discarded, so nothing requests this address. */
const API_URL = 'https://sync.rallybook.invalid';

/** Source paths start at the project root. Metro's virtual modules have no leading slash. */
const PRODUCTION_SOURCE = /^(\/(src\/|node_modules\/|index\.ts$|package\.json$)|[^/])/;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function checkBundle(outputDirectory: string, platform: Platform): string[] {
  const { fileMetadata } = readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

  const problems = sources
    .filter((source) => !PRODUCTION_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
  if (!sources.includes('/src/App.tsx')) {
    problems.push(`The ${platform} source map does not list /src/App.tsx`);
  }
  if (!readFileSync(bundlePath).includes(API_URL)) {
    problems.push(`The ${platform} bundle does not contain the value of EXPO_PUBLIC_API_URL`);
  }
  return problems;
}

function exportBundles(directory: string, apiUrl: string): string {
  const outputDirectory = path.join(directory, 'bundles');
  runTool('expo', ['export', '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return outputDirectory;
}

export function checkBundles(): string[] {
  return runInTemporaryDirectory((directory) => {
    const outputDirectory = exportBundles(directory, API_URL);
    return PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform));
  });
}

export function checkHttpsRequirement(): string[] {
  try {
    runInTemporaryDirectory((directory) => exportBundles(directory, 'http://localhost:3000'));
  } catch (error) {
    if (String(error).includes('EXPO_PUBLIC_API_URL must be')) {
      return [];
    }
    throw error;
  }
  return ['The bundles were built with an http:// value of EXPO_PUBLIC_API_URL'];
}
