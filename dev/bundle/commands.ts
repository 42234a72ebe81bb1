import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_PATHS: Partial<Record<typeof process.platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/** Returns stdout. On a non-zero exit code, the thrown error holds both stdout and stderr. */
function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, { encoding: 'utf8', stdio: 'pipe' });
}

export function readReactNativeConfig(): string {
  return runCommand(process.execPath, [REACT_NATIVE_CLI_PATH, 'config']);
}

export function runCodegen(platform: Platform, outputDirectory: string): void {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT_PATH,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
}

/** Uses the flags of the native release builds. Writes `<bundlePath>.map` too. */
export function runMetro(platform: Platform, bundlePath: string): void {
  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

/** Uses Android's release flags, which move debug information to a source map. */
export function runHermesc(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no executable for platform "${process.platform}".`);
  }
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}
