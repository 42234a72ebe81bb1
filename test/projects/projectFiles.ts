import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, onWarningStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { parse as parsePlist, type PlistObject } from 'plist';
import { PNG } from 'pngjs';

import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  IOS_CATALOG_DIRECTORY,
} from '../../dev/assets/generatedFile';

export { ANDROID_MAIN_DIRECTORY, ANDROID_RESOURCE_DIRECTORY, IOS_CATALOG_DIRECTORY };

/** `filePath` is relative to the project root, here and in the functions below. */
export function resolvePath(filePath: string) {
  return path.resolve(__dirname, '../..', filePath);
}

export function hasFile(filePath: string) {
  return existsSync(resolvePath(filePath));
}

export function listFiles(directory: string) {
  return readdirSync(resolvePath(directory)).map(fileName => `${directory}/${fileName}`);
}

export function readBytes(filePath: string) {
  return readFileSync(resolvePath(filePath));
}

export function readText(filePath: string) {
  return readBytes(filePath).toString('utf8');
}

export function readJson(filePath: string) {
  return JSON.parse(readText(filePath));
}

export function readPng(filePath: string) {
  return PNG.sync.read(readBytes(filePath));
}

export function readPlist(filePath: string) {
  return parsePlist(readText(filePath)) as PlistObject;
}

export function readXml(filePath: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

export function findElements(parent: Document | Element, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the attributes of each descendant with `tagName`, as plain objects. */
export function findAttributes(parent: Document | Element, tagName: string) {
  return findElements(parent, tagName).map(element =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}

/** Maps the `name` attribute of each descendant with `tagName` to its text. */
export function getValuesByName(parent: Document | Element, tagName: string) {
  return Object.fromEntries(
    findElements(parent, tagName).map(element => [
      element.getAttribute('name'),
      element.textContent,
    ]),
  );
}

export function readInfoPlist() {
  return readPlist('ios/Scorelark/Info.plist');
}

export function readAndroidManifest() {
  return readXml(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);
}

export function readAndroidResource(resourcePath: string) {
  return readXml(`${ANDROID_RESOURCE_DIRECTORY}/${resourcePath}.xml`);
}
