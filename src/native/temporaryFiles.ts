import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

const ROOT_DIRECTORY = `${CachesDirectoryPath}/transfers`;

/** Resolves with an unused path that ends in `fileName`. Its directory exists. */
export type CreateTemporaryPath = (fileName: string) => Promise<string>;

/**
 * Another app can read a shared file long after the share sheet has closed, so these files are
 * deleted at the next launch, which is when this function runs.
 */
export function createTemporaryStorage(createUuid: () => string): CreateTemporaryPath {
  const cleanup = exists(ROOT_DIRECTORY)
    .then(isPresent => (isPresent ? unlink(ROOT_DIRECTORY) : undefined))
    .catch(() => {
      // The system evicts the cache directory by itself, and new paths do not collide with old ones.
    });

  return async fileName => {
    await cleanup;
    const directory = `${ROOT_DIRECTORY}/${createUuid()}`;
    await mkdir(directory);
    // The result is also valid in a file:// URL without escaping.
    return `${directory}/${fileName.replace(/[^\w.-]/g, '_')}`;
  };
}
