/** Builds both release bundles and their Hermes bytecode. Needs neither Xcode nor the Android SDK. */
const fs = require('node:fs');
const path = require('node:path');

const { checkAutolinking, checkCodegen } = require('./checkNativeModules');
const { BUILD_DIRECTORY, PROJECT_ROOT, runCommand, runReactNative } = require('./runCommand');

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 6.5;

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[
    process.platform
  ],
);

const getSizeMb = filePath => fs.statSync(filePath).size / BYTES_PER_MB;

const isDevelopmentModule = modulePath =>
  DEVELOPMENT_DIRECTORIES.includes(path.relative(PROJECT_ROOT, modulePath).split(path.sep)[0]);

const checkModules = (platform, modulePaths) => {
  const developmentModules = modulePaths.filter(isDevelopmentModule);
  if (developmentModules.length > 0) {
    throw new Error(`${platform}.js contains development code: ${developmentModules.join(', ')}`);
  }
};

/** Uses the options of React Native's Gradle plugin, which leaves minification to Hermes. */
const buildPlatform = platform => {
  const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(BUILD_DIRECTORY, `${platform}.hbc`);

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(BUILD_DIRECTORY, `${platform}-assets`)}`,
  ]);
  const modulePaths = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
  checkModules(platform, modulePaths);

  const hermesOptions = ['-w', '-emit-binary', '-O', '-output-source-map'];
  runCommand(HERMESC_PATH, [...hermesOptions, '-out', bytecodePath, bundlePath]);

  const bytecodeMb = getSizeMb(bytecodePath);
  console.log(
    `${platform}: ${modulePaths.length} modules, ` +
      `${getSizeMb(bundlePath).toFixed(2)} MB of JavaScript, ${bytecodeMb.toFixed(
        2,
      )} MB of bytecode`,
  );
  if (bytecodeMb > MAX_BYTECODE_MB) {
    throw new Error(`${platform}.hbc is ${bytecodeMb} MB; the limit is ${MAX_BYTECODE_MB} MB`);
  }
};

fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
checkAutolinking(PLATFORMS);
checkCodegen();
PLATFORMS.forEach(buildPlatform);
