// Builds the iOS and Android release bundles and compiles them to Hermes bytecode. Needs no SDK.
// Usage: bundle.mjs [ios] [android] [--skip-bytecode]
import { execFile } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { parseArgs, promisify } from 'node:util';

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

async function runCommand([executable, ...args]) {
  const { stderr } = await promisify(execFile)(executable, args);
  process.stderr.write(stderr);
}

/** Returns the path of the JavaScript bundle for `platform`. */
async function buildBundle(platform) {
  const outputDirectory = join('dist', platform);
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  mkdirSync(outputDirectory, { recursive: true });
  // The same flags as React Native's Xcode and Gradle release builds.
  await runCommand([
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
  return bundlePath;
}

async function compileBytecode(bundlePath) {
  const bytecodePath = join(dirname(bundlePath), 'main.hbc');
  await runCommand([
    ...compilerCommand,
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${megabytes.toFixed(2)} MB of bytecode in ${bytecodePath}`);
}

const { values: options, positionals } = parseArgs({
  options: { 'skip-bytecode': { type: 'boolean' } },
  allowPositionals: true,
});
const compilations = [];
// Metro builds share NativeWind's cache directory, so only hermesc runs alongside them.
for (const platform of positionals.length > 0 ? positionals : ['ios', 'android']) {
  const bundlePath = await buildBundle(platform);
  if (!options['skip-bytecode']) {
    compilations.push(compileBytecode(bundlePath));
  }
}
await Promise.all(compilations);
