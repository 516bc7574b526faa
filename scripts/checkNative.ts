/** The steps of a phone build that need no SDK: autolinking, codegen, and the release bundles. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dependencies } from '../package.json';
import { buildReleaseBundle, reactNative, SYSTEMS } from './releaseBundle';

const BYTECODE_LIMIT = 3_200_000;

const nativeLibraries = Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`));
const linked = JSON.parse(reactNative('config')).dependencies;

rmSync('build/codegen', { recursive: true, force: true });
for (const system of SYSTEMS) {
  reactNative('codegen', '--platform', system, '--outputPath', `build/codegen/${system}`);
  const generated = readdirSync(`build/codegen/${system}`, { recursive: true }).join('\n');
  for (const name of nativeLibraries) {
    const { codegenConfig } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    assert.ok(linked[name]?.platforms[system], `${name} does not autolink on ${system}`);
    assert.ok(!codegenConfig || generated.includes(codegenConfig.name), `${name} has no generated code on ${system}`);
  }

  const { bytes, sources } = buildReleaseBundle(system);
  const standIns = sources.filter(file =>
    /^(dev|test|bench|e2e|__tests__)\b|sqlite3?-wasm|react-native-web/.test(file),
  );
  assert.ok(sources.includes('App.tsx'), 'The source map does not list files from the project root');
  assert.deepEqual(standIns, [], `The ${system} bundle holds code that is not the app's`);
  assert.ok(bytes <= BYTECODE_LIMIT, `The ${system} bytecode is ${bytes} bytes`);
  console.log(`${system}: ${nativeLibraries.length} native libraries link; bytecode is ${(bytes / 1e6).toFixed(2)} MB`);
}
