import path from 'node:path';

import { parse as parseOpenStep } from '@bacons/xcode/json';

import { readText, readXml } from './projectFiles';

interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  fileRef: string;
  files: string[];
  mainGroup: string;
  targets: [string];
  knownRegions: string[];
  buildPhases: string[];
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, unknown>;
}

const pbxproj = parseOpenStep(readText('ios/Scorelark.xcodeproj/project.pbxproj'));

export const xcodeObjects = pbxproj.objects as unknown as Record<string, XcodeObject>;

function getObject(id: string) {
  const object = xcodeObjects[id];
  if (!object) {
    throw new Error(`project.pbxproj has no object with id ${id}.`);
  }
  return object;
}

export const xcodeProject = getObject(String(pbxproj.rootObject));
const appTarget = getObject(xcodeProject.targets[0]);

export const xcodeScheme = readXml(
  'ios/Scorelark.xcodeproj/xcshareddata/xcschemes/Scorelark.xcscheme',
);

export const appBuildConfigurations = getObject(
  appTarget.buildConfigurationList,
).buildConfigurations.map(getObject);

export function getBuildPhaseFileNames(phaseName: 'Frameworks' | 'Resources' | 'Sources') {
  return appTarget.buildPhases
    .map(getObject)
    .filter(phase => phase.isa === `PBX${phaseName}BuildPhase`)
    .flatMap(phase => phase.files)
    .map(buildFileId => getObject(getObject(buildFileId).fileRef))
    .map(reference => reference.name ?? reference.path);
}

/** Resolves the navigator's files against their groups, omitting SDK files and build products. */
export function listReferencedPaths(id = xcodeProject.mainGroup, parentPath = 'ios'): string[] {
  const object = getObject(id);
  if (object.sourceTree !== '<group>') {
    return [];
  }
  const objectPath = path.posix.join(parentPath, object.path ?? '');
  return (
    object.children?.flatMap(childId => listReferencedPaths(childId, objectPath)) ?? [objectPath]
  );
}

/** A .strings file is an OpenStep dictionary without the braces. */
export function readStrings(filePath: string): Record<string, unknown> {
  return parseOpenStep(`{${readText(filePath)}}`);
}
