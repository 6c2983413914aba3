// Runs every step of the Android and iOS release builds that needs no SDK.

import { execFile } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/phone';
const DEVELOPMENT_FILE_PATTERN = /^(dev|test|e2e)[\\/]|^src.*\.test\.tsx?$/;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const getPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));

async function runCommand(command, args) {
  const { stdout } = await promisify(execFile)(command, args, {
    env: { VANWARD_API_URL: 'https://api.vanward.example', ...process.env },
    maxBuffer: Infinity,
  });
  return stdout;
}

function runReactNative(command, options = {}) {
  return runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);
}

async function checkBundleSources(sourceMapPath) {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const developmentFiles = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_FILE_PATTERN.test(source));
  if (developmentFiles.length > 0) {
    throw new Error(
      `${sourceMapPath} includes development files: ${developmentFiles.join(
        ', ',
      )}`,
    );
  }
}

async function buildBytecode(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await runReactNative('bundle', {
    platform,
    dev: false,
    // As in Gradle and Xcode builds: Hermes compiles the bundle, so it is not minified.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': Math.ceil(availableParallelism() / PLATFORMS.length),
  });
  await checkBundleSources(`${bundlePath}.map`);
  await runCommand(
    path.join(
      getPackageDirectory('hermes-compiler'),
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  const megabytes = (await stat(bytecodePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

async function checkNativeModules() {
  const { dependencies, project } = JSON.parse(await runReactNative('config'));
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const linkedModules = Object.values(dependencies).filter(
      dependency => dependency.platforms[platform],
    );
    console.log(`${platform}: ${linkedModules.length} modules autolink`);
  }
  await runReactNative('codegen', {
    platform: 'all',
    outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
  });
  console.log('android, ios: codegen succeeded');
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all([...PLATFORMS.map(buildBytecode), checkNativeModules()]);
