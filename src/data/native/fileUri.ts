const FILE_SCHEME = 'file://';

export function encodeFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
