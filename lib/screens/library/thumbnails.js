import {celsOnFrame} from '../../paint/cels';
import {paintMiniature, sizeWithin} from '../../paint/miniature';
import {drawingsOnFrame} from '../../scene/queries';

const BOX = {width: 640, height: 360};

const folderOf = (projectId) => `thumbnails/${projectId}`;

// The name changes with the scene, so an image cache can never show an old picture.
const pathFor = ({id, updatedAt}) =>
  `${folderOf(id)}/${Date.parse(updatedAt)}.png`;

export default function createThumbnails(library, {files, surfaces}) {
  let painting = Promise.resolve();

  async function isFresh(project) {
    const folder = folderOf(project.id);
    return (
      project.thumbnailPath === pathFor(project) &&
      (await files.list(folder)).some(
        (name) => `${folder}/${name}` === project.thumbnailPath,
      )
    );
  }

  async function paintFirstFrame({readInk}, scene) {
    const strokes = {};
    for (const {id} of drawingsOnFrame(scene, 1))
      strokes[id] = await readInk(id);
    const paper = scene.project;
    const cels = celsOnFrame({...scene, strokes}, 1);
    const surface = paintMiniature(surfaces, {
      paper,
      cels,
      size: sizeWithin(paper, BOX),
    });
    return surfaces.encodePng(surface).finally(() => surface.dispose());
  }

  async function renew(projectId) {
    const editor = await library.editorOf(projectId);
    const {scene} = editor.store.getState();
    const path = pathFor(scene.project);
    if (!(await isFresh(scene.project))) {
      const png = await paintFirstFrame(editor, scene);
      await files.remove(folderOf(projectId));
      await files.write(path, png);
      editor.setThumbnail(path);
    }
    return files.uri(path);
  }

  return {
    remove: (projectId) => files.remove(folderOf(projectId)),

    // Changed scenes are painted one at a time, and skipped if their card has gone by then.
    async uriOf(project, signal) {
      if (await isFresh(project)) return files.uri(project.thumbnailPath);
      const inTurn = () => (signal.aborted ? null : renew(project.id));
      painting = painting.then(inTurn, inTurn);
      return painting;
    },
  };
}
