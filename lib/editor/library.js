import {createStore} from 'zustand';

import copyScene from '../scene/copy-scene';
import {copyStrokes, makeScene} from '../scene/records';
import {getCopyName} from '../scene/scene-names';
import createEditor from './editor';

const newestFirst = (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

// Every scene on the device. A scene has one editor for as long as the app
// runs, so its undo steps and unsaved edits outlast any screen.
export default async function openLibrary(projectStore) {
  const store = createStore(() => ({
    projects: [],
    isSaved: true,
    saveError: null,
  }));
  const editors = new Map();

  function gatherSaveStates() {
    const states = [...editors.values()].map((editor) =>
      editor.store.getState(),
    );
    store.setState({
      isSaved: states.every(({isSaved}) => isSaved),
      saveError: states.find(({saveError}) => saveError)?.saveError ?? null,
    });
  }

  async function editorOf(id) {
    if (editors.has(id)) return editors.get(id);
    const scene = await projectStore.loadProject(id);
    if (!scene) throw new Error('The scene is no longer on this device.');
    if (!editors.has(id)) {
      const editor = createEditor(projectStore, scene);
      editor.store.subscribe((now, was) => {
        if (now.isSaved !== was.isSaved || now.saveError !== was.saveError) {
          gatherSaveStates();
        }
      });
      editors.set(id, editor);
    }
    return editors.get(id);
  }

  function setProjects(projects) {
    const newestOf = (project) =>
      editors.get(project.id)?.store.getState().scene.project ?? project;
    store.setState({projects: projects.map(newestOf).sort(newestFirst)});
  }

  const listed = () => store.getState().projects;

  const refresh = () => setProjects(listed());

  const saveAll = () =>
    Promise.all([...editors.values()].map((editor) => editor.save()));

  async function add(scene, fill) {
    await projectStore.saveProject(scene, fill);
    setProjects([scene.project, ...listed()]);
    return scene.project.id;
  }

  setProjects(await projectStore.listProjects());

  return {
    store,
    editorOf,
    refresh,
    saveAll,
    add,

    create: (fields) => add(makeScene(fields)),

    async rename(id, name) {
      const editor = await editorOf(id);
      await editor.edit('rename', ({project}) => ({
        project: {...project, name},
      }));
      refresh();
      await editor.save();
    },

    async duplicate(id, onProgress) {
      const {store: open, readInk} = await editorOf(id);
      const {scene} = open.getState();
      const name = getCopyName(listed(), scene.project.name);
      const {copy, drawingCopies} = copyScene(scene, name);
      const drawingIds = Object.keys(drawingCopies);
      return add(copy, async (saveStrokes) => {
        for (const [index, drawingId] of drawingIds.entries()) {
          const strokes = await readInk(drawingId);
          await saveStrokes(copyStrokes(strokes, drawingCopies[drawingId].id));
          onProgress((index + 1) / drawingIds.length);
        }
      });
    },

    async remove(id) {
      await projectStore.deleteProject(id);
      await editors.get(id)?.discard();
      editors.delete(id);
      setProjects(listed().filter((project) => project.id !== id));
      // There may be room now for what could not be saved.
      await saveAll();
    },
  };
}
