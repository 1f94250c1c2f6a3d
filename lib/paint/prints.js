import {areSameCels} from './cels';

const BUDGET_BYTES = 192 * 2 ** 20;

const nameOf = (piles) =>
  piles.map(({cels}) => cels.map(({drawing}) => drawing.id)).join(' ');

export const showSameDrawings = (piles, others) =>
  nameOf(piles) === nameOf(others);

// Finished pictures of frames that were seen, so that flipping and playback only copy pixels.
export function createPrints() {
  // The longest unused first.
  const prints = new Map();
  let bytesUsed = 0;

  function drop(name) {
    const print = prints.get(name);
    if (!print) return;
    prints.delete(name);
    bytesUsed -= print.bytes;
    print.image.dispose();
  }

  // Dropping the oldest would miss every frame of a loop that is too long to
  // keep whole, so nothing is dropped for another print of the same run.
  function makeRoom(bytes, run) {
    for (const [name, print] of prints) {
      if (bytesUsed + bytes <= BUDGET_BYTES || print.run === run) break;
      drop(name);
    }
    return bytesUsed + bytes <= BUDGET_BYTES;
  }

  return {
    find(piles, run) {
      const name = nameOf(piles);
      const print = prints.get(name);
      const isTrue = print?.piles.every(
        ({cels, opacity}, index) =>
          opacity === piles[index].opacity &&
          areSameCels(cels, piles[index].cels),
      );
      if (!isTrue) return null;
      print.run = run;
      prints.delete(name);
      prints.set(name, print);
      return print;
    },

    keep({piles, area, run}, makeImage) {
      const name = nameOf(piles);
      const bytes = (area[2] - area[0]) * (area[3] - area[1]) * 4;
      drop(name);
      if (!makeRoom(bytes, run)) return;
      prints.set(name, {piles, area, run, bytes, image: makeImage()});
      bytesUsed += bytes;
    },

    dispose: () => [...prints.keys()].forEach(drop),
  };
}
