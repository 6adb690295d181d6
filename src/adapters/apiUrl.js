// TODO: read the build setting.
export function getApiUrl() {
  return '';
}
