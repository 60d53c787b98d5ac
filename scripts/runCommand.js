const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');
const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const REACT_NATIVE_ROOT = path.dirname(require.resolve('react-native/package.json'));

/** Returns standard output. A non-zero exit code throws an error that holds the output. */
const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, encoding: 'utf8' });

const runReactNative = commandArguments =>
  runCommand(process.execPath, [path.join(REACT_NATIVE_ROOT, 'cli.js'), ...commandArguments]);

module.exports = { BUILD_DIRECTORY, PROJECT_ROOT, REACT_NATIVE_ROOT, runCommand, runReactNative };
