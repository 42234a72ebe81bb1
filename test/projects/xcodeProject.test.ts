import path from 'node:path';

import { findAttributes, hasFile, listFiles } from './projectFiles';
import {
  getBuildPhaseFileNames,
  listReferencedPaths,
  xcodeObjects,
  xcodeProject,
  xcodeScheme,
} from './xcodeProject';

describe('Xcode project', () => {
  it('defines every object id that it references', () => {
    const referencedIds = JSON.stringify(Object.values(xcodeObjects)).match(/\b[0-9A-F]{24}\b/g);

    expect(referencedIds?.filter(id => !xcodeObjects[id])).toEqual([]);
  });

  it('references only existing files, apart from those that CocoaPods generates', () => {
    const filePaths = listReferencedPaths().filter(filePath => !filePath.startsWith('ios/Pods/'));

    expect(filePaths).toContain('ios/Scorelark/Info.plist');
    expect(filePaths.filter(filePath => !hasFile(filePath))).toEqual([]);
  });

  it('has every group-relative file reference in a group', () => {
    const references = Object.values(xcodeObjects).filter(
      object => object.isa === 'PBXFileReference' && object.sourceTree === '<group>',
    );

    expect(listReferencedPaths()).toHaveLength(references.length);
  });

  it('compiles every Swift file', () => {
    const swiftFileNames = listFiles('ios/Scorelark')
      .filter(filePath => filePath.endsWith('.swift'))
      .map(filePath => path.basename(filePath));

    expect(new Set(getBuildPhaseFileNames('Sources'))).toEqual(new Set(swiftFileNames));
  });

  it.each([
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', fileName => {
    expect(getBuildPhaseFileNames('Resources')).toContain(fileName);
  });

  it('has a scheme that references only existing targets', () => {
    const targetIds = findAttributes(xcodeScheme, 'BuildableReference').map(
      reference => reference.BlueprintIdentifier,
    );

    expect(new Set(targetIds)).toEqual(new Set(xcodeProject.targets));
  });
});
