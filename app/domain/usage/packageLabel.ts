/** System screens that have no launcher entry, by the last segment of their package name. */
const SYSTEM_LABELS_BY_SEGMENT = new Map([
  ['documentsui', 'File picker'],
  ['gms', 'Google Play services'],
  ['incallui', 'Phone calls'],
  ['intentresolver', 'Share menu'],
  ['packageinstaller', 'App installer'],
  ['permissioncontroller', 'Permission requests'],
  ['photopicker', 'Photo picker'],
  ['systemui', 'System screens'],
]);
const GENERIC_SEGMENTS = new Set(['android', 'app', 'apps', 'client', 'co', 'com', 'mobile']);

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Names a package whose label Android does not reveal: `com.spotify.music` is "Spotify Music". */
export function derivePackageLabel(packageName: string): string {
  const segments = packageName.split('.').slice(1);
  const words = segments
    .filter((segment) => !GENERIC_SEGMENTS.has(segment))
    .flatMap((segment) => segment.split('_'))
    .map(capitalizeWord);
  const derivedLabel = [...new Set(words)].join(' ') || capitalizeWord(packageName);
  return SYSTEM_LABELS_BY_SEGMENT.get(segments.at(-1) ?? '') ?? derivedLabel;
}
