import {createStore} from 'zustand';

import {clamp} from '../ink/measure';
import InkNotLoaded from '../scene/ink-not-loaded';
import {refuseLockedChanges} from '../scene/locks';
import {applyPatch, invertPatch, toBatch} from '../scene/patch';
import {levelsInOrder} from '../scene/queries';
import Refusal from '../scene/refusal';
import {requireReplacedInk} from '../scene/unreadable-ink';
import createAutosave from './autosave';
import createDisc from './disc';
import createHistory from './history';
import createInkLoader from './ink-loader';
import {createPlayback} from './playback';

function topLevelOf(scene) {
  const levels = levelsInOrder(scene).reverse();
  return levels.find(({visible, locked}) => visible && !locked) ?? levels[0];
}

const cellWithin = (scene, {levelId, frame}) => ({
  levelId: (scene.levels[levelId] ?? topLevelOf(scene)).id,
  frame: clamp(frame, 1, scene.project.frameCount),
});

// An open scene: where the animator is in it, and every change made to it.
export default function createEditor(projectStore, storedScene) {
  const store = createStore(() => ({
    scene: storedScene,
    cell: cellWithin(storedScene, {frame: 1}),
    passingFrame: null,
    isPlaying: false,
    loop: null,
    tool: 'pen',
    heldDrawingId: null,
    notice: null,
    canUndo: false,
    canRedo: false,
    isSaved: true,
    saveError: null,
  }));
  // What a gesture under way shows: {isDrawing, patch, wetInk, ring, lasso}. It
  // changes with every sample, so it is kept away from what screens subscribe to.
  const draft = createStore(() => ({}));
  const disc = createDisc();
  const history = createHistory();
  const autosave = createAutosave(projectStore, store.setState);
  const playback = createPlayback(store);
  const say = (text) => store.setState({notice: {text}});
  const inkLoader = createInkLoader(projectStore, store, say);
  let pendingLoad = null;

  function apply(change, inverse, cell) {
    const {scene: before, loop} = store.getState();
    const updatedAt = new Date().toISOString();
    const project = {...(change.project ?? before.project), updatedAt};
    const patch = {...change, project};
    const scene = applyPatch(before, patch);
    autosave.add(toBatch(patch, inverse));
    store.setState({
      scene,
      cell: cellWithin(scene, cell),
      loop: loop?.to <= project.frameCount ? loop : null,
      ...history.reach(),
    });
  }

  function commitEdit(kind, makePatch, cell) {
    const {scene} = store.getState();
    // An earlier queued edit may have deleted cell.levelId.
    if (!scene.levels[cell.levelId]) return;
    const after = makePatch(scene, cell);
    if (!after) return;
    refuseLockedChanges(scene, after);
    requireReplacedInk(scene, after);
    const before = invertPatch(scene, after);
    history.record({kind, before, after, cell});
    apply(after, before, after.goTo ?? cell);
  }

  const hasDrawing = (id) => id in store.getState().scene.drawings;

  // Records `makePatch(scene, cell)` as one undo step. It applies synchronously
  // unless strokes must be loaded first; later edits then queue behind it.
  async function edit(kind, makePatch, cell = store.getState().cell) {
    while (pendingLoad) await pendingLoad;
    try {
      commitEdit(kind, makePatch, cell);
    } catch (error) {
      if (error instanceof Refusal) say(error.message);
      else if (!(error instanceof InkNotLoaded)) throw error;
      else if (error.drawingIds.every(hasDrawing)) {
        pendingLoad = inkLoader.loadDrawings(error.drawingIds);
        await pendingLoad;
        pendingLoad = null;
        await edit(kind, makePatch, cell);
      }
    }
  }

  // Undo and redo are ignored while an edit is queued, since history lacks that edit.
  function undo() {
    const step = pendingLoad ? null : history.back();
    if (step) apply(step.before, step.after, step.cell);
    return step?.kind;
  }

  function redo() {
    const step = pendingLoad ? null : history.forward();
    if (step) apply(step.after, step.before, step.after.goTo ?? step.cell);
    return step?.kind;
  }

  const goTo = (place) =>
    store.setState(({scene, cell}) => ({
      cell: cellWithin(scene, {...cell, ...place}),
    }));

  // A press on a control during a tool gesture is taken to be the palm.
  const ignoreWhileDrawing =
    (command) =>
    (...values) =>
      draft.getState().isDrawing ? undefined : command(...values);

  const guardCommand = (command) =>
    ignoreWhileDrawing((...values) => {
      const {isPlaying, passingFrame} = store.getState();
      if (isPlaying || passingFrame !== null) playback.stop();
      return command(...values);
    });

  return {
    store,
    draft,
    disc: {
      ...disc,
      mirror: ignoreWhileDrawing(disc.mirror),
      fitPaper: ignoreWhileDrawing(disc.fitPaper),
    },
    say,
    loadInk: inkLoader.loadDrawings,
    readInk: inkLoader.readStrokes,
    edit: guardCommand(edit),
    undo: guardCommand(undo),
    redo: guardCommand(redo),
    goTo: guardCommand(goTo),
    play: guardCommand(playback.play),
    flipTo: ignoreWhileDrawing(playback.flipTo),
    stop: playback.stop,
    save: autosave.save,
    discard: autosave.discard,
    hasQueuedEdit: () => pendingLoad !== null,
    showDraft: (shown = {}) => draft.setState(shown, true),
    pickTool: (tool) => store.setState({tool}),
    holdDrawing: (heldDrawingId) => store.setState({heldDrawingId}),
    setLoop: (loop) => store.setState({loop}),

    // Not an edit: it has no undo step and leaves the scene's date alone.
    setThumbnail(thumbnailPath) {
      const {scene} = store.getState();
      const patch = {project: {...scene.project, thumbnailPath}};
      autosave.add(patch);
      store.setState({scene: applyPatch(scene, patch)});
      autosave.save();
    },

    async putAway() {
      playback.stop();
      await autosave.save();
      inkLoader.evictAll();
    },
  };
}
