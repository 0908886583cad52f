const FORBIDDEN_DIRECTORIES = ['dev', 'server', 'e2e', '__tests__'];
const BROWSER_PACKAGES = ['react-dom', 'react-native-web', 'sql.js', 'sql.js-legacy', 'idb-keyval'];

/** Returns the `sourcePaths`, relative to the project root, that a release must not contain. */
export function findForbiddenSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(
    sourcePath =>
      FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(`${directory}/`)) ||
      BROWSER_PACKAGES.some(name => sourcePath.includes(`node_modules/${name}/`)),
  );
}
