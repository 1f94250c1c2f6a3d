import * as v from 'valibot';

import {sceneFields} from '../../scene-fields';

// Level names are unique ignoring case, because drawing labels start with them.
export default function createLevelNameSchema(levels, levelId) {
  const isUnused = (typedName) =>
    levels.every(
      ({id, name}) =>
        id === levelId || name.toUpperCase() !== typedName.toUpperCase(),
    );
  return v.pipe(
    sceneFields.name,
    v.check(isUnused, 'Another level has this name.'),
  );
}
