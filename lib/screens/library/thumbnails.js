import {celsOnFrame} from '../../paint/cels';
import {paintMiniature, sizeWithin} from '../../paint/miniature';
import {drawingsOnFrame} from '../../scene/queries';

const MAX_SIZE = {width: 640, height: 360};

const getDirectory = (projectId) => `thumbnails/${projectId}`;

// The name includes updatedAt, so that an image cache cannot return a stale image.
const getFileName = ({updatedAt}) => `${Date.parse(updatedAt)}.png`;

const getPath = (project) =>
  `${getDirectory(project.id)}/${getFileName(project)}`;

export default function createThumbnails(library, {files, surfaces}) {
  let queue = Promise.resolve();

  // Serializes jobs, so that a removal cannot be overtaken by a pending write.
  function enqueueJob(job) {
    queue = queue.then(job, job);
    return queue;
  }

  async function hasCurrentThumbnail(project) {
    if (project.thumbnailPath !== getPath(project)) return false;
    const fileNames = await files.list(getDirectory(project.id));
    return fileNames.includes(getFileName(project));
  }

  async function renderFirstFrame({readInk}, scene) {
    const strokes = {};
    for (const {id} of drawingsOnFrame(scene, 1))
      strokes[id] = await readInk(id);
    const paper = scene.project;
    const cels = celsOnFrame({...scene, strokes}, 1);
    const surface = paintMiniature(surfaces, {
      paper,
      cels,
      size: sizeWithin(paper, MAX_SIZE),
    });
    return surfaces.encodePng(surface).finally(() => surface.dispose());
  }

  async function updateThumbnail(projectId) {
    const editor = await library.editorOf(projectId);
    const {scene} = editor.store.getState();
    const path = getPath(scene.project);
    if (!(await hasCurrentThumbnail(scene.project))) {
      const png = await renderFirstFrame(editor, scene);
      await files.remove(getDirectory(projectId));
      await files.write(path, png);
      editor.setThumbnail(path);
    }
    return files.uri(path);
  }

  return {
    removeThumbnail: (projectId) =>
      enqueueJob(() => files.remove(getDirectory(projectId))),

    // Resolves null if `signal` aborts before a stale thumbnail reaches the head of the queue.
    async getThumbnailUri(project, signal) {
      if (await hasCurrentThumbnail(project))
        return files.uri(project.thumbnailPath);
      return enqueueJob(() =>
        signal.aborted ? null : updateThumbnail(project.id),
      );
    },
  };
}
