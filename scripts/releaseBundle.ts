import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

export const SYSTEMS = ['ios', 'android'] as const;

const HERMESC: Partial<Record<string, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const reactNative = (...args: string[]): string =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], { encoding: 'utf8' });

/** Builds one system's release bundle with Metro, and compiles it as a release build does. */
export const buildReleaseBundle = (system: string): { bytes: number; sources: string[] } => {
  const bundle = `build/bundles/${system}.js`;
  mkdirSync('build/bundles', { recursive: true });
  reactNative(
    ...`bundle --platform ${system} --dev false --minify false --entry-file index.js`.split(' '),
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', 'build/bundles'],
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    `-O -w -output-source-map -emit-binary -out ${bundle}.hbc ${bundle}`.split(' '),
  );
  const sources: string[] = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  return { bytes: statSync(`${bundle}.hbc`).size, sources: sources.map(file => relative('.', file)) };
};
