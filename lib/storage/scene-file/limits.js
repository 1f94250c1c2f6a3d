import {SceneFileError} from './errors';

// Saving holds to these as opening does, so that whatever saves will open.
export const ENTRIES = {max: 100000, excess: 'more than 100,000 entries'};
export const LEVELS = {max: 10000, excess: 'more than 10,000 levels'};
export const CELLS = {max: 3e6, excess: 'more than 3,000,000 exposed cells'};
export const ENTRY_BYTES = {max: 2 ** 26, excess: 'an entry over 64 MiB'};
const TOTAL_BYTES = {max: 2 ** 30, excess: 'more than 1 GiB unpacked'};

export function holdTo({max, excess}, amount) {
  if (amount > max) {
    throw new SceneFileError(
      `The scene is too large: a scene file cannot hold ${excess}.`,
    );
  }
}

// Gives a function that counts one more entry of a size.
export function createTally() {
  let count = 0;
  let total = 0;
  return (size) => {
    count += 1;
    total += size;
    holdTo(ENTRIES, count);
    holdTo(ENTRY_BYTES, size);
    holdTo(TOTAL_BYTES, total);
  };
}
