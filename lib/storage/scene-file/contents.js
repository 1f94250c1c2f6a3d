import {strFromU8, strToU8} from 'fflate';

import {NotASceneFile, SceneFileError} from './errors';

export const SCENE_ENTRY = 'scene.json';
export const EXTENSION = '.threepeg';

const OUTSIDE = /^\/|^[a-z]+:|(^|\/)\.\.(\/|$)/i;

// Some Windows tools write backslashes.
const tidy = (path) => path.replaceAll('\\', '/').replace(/^\.\//, '');

// Unzipped and zipped again, a scene often lies in a folder of its own.
function sceneFolderAmong(paths) {
  const scenes = paths.filter((path) => `/${path}`.endsWith(`/${SCENE_ENTRY}`));
  if (scenes.includes(SCENE_ENTRY)) return '';
  if (scenes.length === 1) return scenes[0].slice(0, -SCENE_ENTRY.length);
  if (scenes.length > 1) {
    throw new SceneFileError(
      'This zip holds several scenes. Zip each one by itself.',
    );
  }
  if (paths.some((path) => path.endsWith(EXTENSION))) {
    throw new SceneFileError(
      'The scene file is inside this zip. Unzip it first.',
    );
  }
  throw new NotASceneFile();
}

// Gives a function that finds a zip's entry by its path from the scene's folder.
export function entryFinder(entries) {
  const byPath = new Map(entries.map((entry) => [tidy(entry.name), entry]));
  const folder = sceneFolderAmong([...byPath.keys()]);
  return (path, subject) => {
    const pathBytes = strFromU8(strToU8(tidy(path)), true);
    if (OUTSIDE.test(pathBytes))
      throw new SceneFileError(`${subject} has a path outside the file.`);
    const entry = byPath.get(folder + pathBytes);
    if (!entry)
      throw new SceneFileError(`${subject} is missing from the file.`);
    return entry;
  };
}
