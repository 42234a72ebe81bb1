import { spawnSync } from 'node:child_process';

import { findAttributes, resolvePath } from './projectFiles';
import { appBuildConfigurations, xcodeScheme } from './xcodeProject';

/** Runs the scheme's pre-action with build settings in the environment, as Xcode passes them. */
function runPreAction(buildSettings: Record<string, string>) {
  const [preAction] = findAttributes(xcodeScheme, 'ActionContent');
  return spawnSync('/bin/sh', ['-c', String(preAction?.scriptText)], {
    encoding: 'utf8',
    env: {
      ...process.env,
      SRCROOT: resolvePath('ios'),
      CONFIGURATION: 'Release',
      PLATFORM_NAME: 'iphoneos',
      DEVELOPMENT_TEAM: '',
      ...buildSettings,
    },
  });
}

describe('iOS signing', () => {
  it.each(appBuildConfigurations)('$name reads the team from the environment', configuration => {
    expect(configuration.buildSettings.DEVELOPMENT_TEAM).toBe('$(SCORELARK_APPLE_TEAM_ID)');
  });

  it('fails a device release without a team, naming the variable', () => {
    expect(runPreAction({ DEVELOPMENT_TEAM: '' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('SCORELARK_APPLE_TEAM_ID'),
    });
  });

  it.each([
    ['a device release with a team', { DEVELOPMENT_TEAM: 'ABCDE12345' }],
    ['a simulator release without a team', { PLATFORM_NAME: 'iphonesimulator' }],
    ['a debug build without a team', { CONFIGURATION: 'Debug' }],
  ])('accepts %s', (_description, buildSettings) => {
    expect(runPreAction(buildSettings).status).toBe(0);
  });
});
