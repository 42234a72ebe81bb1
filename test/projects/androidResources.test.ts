import path from 'node:path';

import {
  ANDROID_RESOURCE_DIRECTORY,
  findAttributes,
  findElements,
  listFiles,
  readAndroidManifest,
  readXml,
} from './projectFiles';

const resourcePaths = listFiles(ANDROID_RESOURCE_DIRECTORY).flatMap(listFiles);

function listDefinedIds(filePath: string) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  return findElements(readXml(filePath), '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

function listReferencedIds() {
  const resources = resourcePaths.filter(filePath => filePath.endsWith('.xml')).map(readXml);
  return [readAndroidManifest(), ...resources]
    .flatMap(xml => [
      ...findAttributes(xml, '*').flatMap(attributes => Object.values(attributes)),
      ...findElements(xml, 'item').map(item => item.textContent ?? ''),
    ])
    .flatMap(value => value.split(','))
    .filter(value => /^@\w+\//.test(value));
}

describe('Android resources', () => {
  it('define every id that the manifest or another resource references', () => {
    const definedIds = resourcePaths.flatMap(listDefinedIds);
    const referencedIds = listReferencedIds();

    expect(referencedIds).toContain('@string/app_name');
    expect(referencedIds.filter(id => !definedIds.includes(id))).toEqual([]);
  });

  it('have file names that are valid resource names', () => {
    const names = resourcePaths.map(filePath => path.parse(filePath).name);

    expect(names.filter(name => !/^[a-z][a-z0-9_]*$/.test(name))).toEqual([]);
  });
});
