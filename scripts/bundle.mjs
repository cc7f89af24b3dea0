// Builds the iOS and Android release bundles and compiles them to Hermes bytecode. Needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const findPackageDirectory = name => dirname(require.resolve(`${name}/package.json`));

const compilerByHost = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const compilerPath = join(
  findPackageDirectory('hermes-compiler'),
  'hermesc',
  compilerByHost[process.platform],
);
// The only Linux build of hermesc is for x86-64.
const needsEmulation = process.platform === 'linux' && process.arch !== 'x64';
const compilerCommand = needsEmulation ? ['qemu-x86_64', compilerPath] : [compilerPath];
const cliPath = join(findPackageDirectory('react-native'), 'cli.js');

function runCommand([executable, ...args]) {
  execFileSync(executable, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Returns the path of the bytecode file for `platform`. */
function buildBytecode(platform) {
  const outputDirectory = join('dist', platform);
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  const bytecodePath = join(outputDirectory, 'main.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  // The same flags as React Native's Xcode and Gradle release builds.
  runCommand([
    process.execPath,
    cliPath,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand([...compilerCommand, '-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

for (const platform of ['ios', 'android']) {
  const bytecodePath = buildBytecode(platform);
  const megabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode in ${bytecodePath}`);
}
