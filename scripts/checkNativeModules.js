const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');
const {
  BUILD_DIRECTORY,
  PROJECT_ROOT,
  REACT_NATIVE_ROOT,
  runCommand,
  runReactNative,
} = require('./runCommand');

const getPackageRoot = name => path.join(PROJECT_ROOT, 'node_modules', name);

const hasNativeCode = name =>
  name !== 'react-native' &&
  fs.readdirSync(getPackageRoot(name)).some(fileName => fileName.endsWith('.podspec'));

const NATIVE_PACKAGES = Object.keys(dependencies).filter(hasNativeCode);

const checkAutolinking = platforms => {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies;
  for (const platform of platforms) {
    const unlinked = NATIVE_PACKAGES.filter(name => !linkedPackages[name]?.platforms[platform]);
    if (unlinked.length > 0) {
      throw new Error(`Autolinking on ${platform} omits ${unlinked.join(', ')}`);
    }
  }
  console.log(`Autolinking: ${NATIVE_PACKAGES.length} packages on ${platforms.join(' and ')}`);
};

/** Omits the packages that publish their generated code. */
const listSpecNames = () =>
  NATIVE_PACKAGES.map(name => require(path.join(getPackageRoot(name), 'package.json')))
    .filter(({ codegenConfig }) => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(({ codegenConfig }) => codegenConfig.name);

const checkCodegen = () => {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runCommand(process.execPath, [
    path.join(REACT_NATIVE_ROOT, 'scripts/generate-codegen-artifacts.js'),
    `--path=${PROJECT_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const outputPaths = fs.readdirSync(outputDirectory, { recursive: true });
  const specNames = listSpecNames();
  const missing = specNames.filter(name => !outputPaths.some(output => output.includes(name)));
  if (missing.length > 0) {
    throw new Error(`Codegen wrote nothing for ${missing.join(', ')}`);
  }
  console.log(`Codegen: ${specNames.length} specifications`);
};

module.exports = { checkAutolinking, checkCodegen };
