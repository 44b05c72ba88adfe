import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';

const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc' };
const hermesDirectory = dirname(
  createRequire(import.meta.url).resolve('hermes-compiler/package.json'),
);
const hermescPath = join(hermesDirectory, 'hermesc', HERMESC_PATHS[process.platform]);

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function assertNoDevelopmentCode(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const offenders = sources.filter(source =>
    ['dev', 'test'].some(name => source.startsWith(`${resolve(name)}/`)),
  );
  if (offenders.length > 0) {
    throw new Error(`The release bundle contains development code: ${offenders.join(', ')}`);
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('npx', [
    ...[
      'react-native',
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
    ],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', outputDirectory],
  ]);
  assertNoDevelopmentCode(`${bundlePath}.map`);
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}
