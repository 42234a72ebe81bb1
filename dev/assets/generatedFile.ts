export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const ANDROID_RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;
export const IOS_CATALOG_DIRECTORY = 'ios/Scorelark/Images.xcassets';

export interface GeneratedFile {
  /** Relative to the project root. */
  path: string;
  content: string | Uint8Array;
}
