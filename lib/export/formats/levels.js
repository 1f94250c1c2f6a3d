import {strToU8} from 'fflate';

import fileNameOf from '../../scene/file-name';
import {encodePngs, renderDrawings} from '../pipeline';
import {estimatePngBytes, formatPngName} from './png';
import formatXdts from './xdts';
import createZipFormat from './zip-format';

// Maps level ids to directory names. XDTS readers find a directory by its
// level's name, ignore case, and treat a dot as the end of the name.
function getLevelNames(tracks) {
  const levelNames = new Map();
  const usedNames = new Set();
  for (const {level} of tracks) {
    const baseName = fileNameOf(level.name.replaceAll('.', '_'));
    let name = baseName;
    for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++)
      name = `${baseName}-${suffix}`;
    usedNames.add(name.toLowerCase());
    levelNames.set(level.id, name);
  }
  return levelNames;
}

async function* generateEntries(plan, context) {
  const levelNames = getLevelNames(plan.tracks);
  yield {
    name: `${plan.baseName}.xdts`,
    bytes: strToU8(formatXdts(plan, levelNames)),
  };
  const images = renderDrawings(plan, context);
  for await (const image of encodePngs(images, context.services.surfaces)) {
    const {levelId, number} = image.drawing;
    const levelName = levelNames.get(levelId);
    const maxNumber = plan.scene.levels[levelId].nextDrawingNumber - 1;
    yield {
      name: `${levelName}/${formatPngName(levelName, number, maxNumber)}`,
      bytes: image.png,
    };
  }
}

// For a studio: one PNG per drawing, and their timing as an XDTS sheet.
export default createZipFormat({
  label: 'Levels + X-Sheet',
  suffix: ' levels.zip',
  transparent: true,
  generateEntries,
  estimateBytes: (plan) =>
    estimatePngBytes(plan, plan.drawings.length, plan.lineLength.inDrawings),
});
