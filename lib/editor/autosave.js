import {mergePatches} from '../scene/patch';

const SAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 3000;

// Gathers batches and writes them one transaction at a time. Nothing is let go
// until it is stored. `report` is told {isSaved} and each write's {saveError}.
export default function createAutosave(projectStore, report) {
  let unsaved = null;
  let timer = null;
  let writing = Promise.resolve();

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function save() {
    writing = writing.then(async () => {
      stopTimer();
      const batch = unsaved;
      if (!batch) return;
      unsaved = null;
      try {
        await projectStore.saveBatch(batch);
        report({isSaved: !unsaved, saveError: null});
      } catch (saveError) {
        // Under the edits made meanwhile, which are newer.
        unsaved = mergePatches(batch, unsaved ?? {});
        timer ??= setTimeout(save, RETRY_DELAY_MS);
        report({saveError});
      }
    });
    return writing;
  }

  return {
    save,

    add(batch) {
      unsaved = mergePatches(unsaved ?? {}, batch);
      timer ??= setTimeout(save, SAVE_DELAY_MS);
      report({isSaved: false});
    },

    discard() {
      writing = writing.then(() => {
        stopTimer();
        unsaved = null;
        report({isSaved: true, saveError: null});
      });
      return writing;
    },
  };
}
