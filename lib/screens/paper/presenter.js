import {compose, inverse, scale} from 'transformation-matrix';

import {colors} from '../../controls/theme';
import deskOf from '../../editor/desk';
import {frameAfter} from '../../editor/playback';
import {moveBounds, unite} from '../../ink/bounds';
import {isSameMatrix} from '../../ink/placement';
import {hasPixels} from '../../paint/canvas';
import {pilesOnDesk} from '../../paint/desk-piles';
import createLightBox from '../../paint/light-box';
import paintPaper from '../../paint/paper';
import {applyPatch} from '../../scene/patch';
import {drawingsOnFrame} from '../../scene/queries';

const REST_MS = 120;
const FRAMES_LOADED_AHEAD = 6;

const drawingsAhead = (state) =>
  Array.from({length: FRAMES_LOADED_AHEAD}, (_, index) =>
    frameAfter(state, state.passingFrame ?? state.cell.frame, index + 1),
  ).flatMap((frame) => drawingsOnFrame(state.scene, frame));

// Keeps a SurfaceView showing the desk, outside React: at most one painting for
// each display frame, and none while the paper is only being moved.
// Returns the function that stops it.
export default function present({editor, settings, surfaces, painter, screen}) {
  const {surfaceView, width, height, pixelRatio} = screen;
  const surface = surfaces.make(
    Math.round(width * pixelRatio),
    Math.round(height * pixelRatio),
  );
  // The light box, and the view and paper that it was set up for.
  let lit = null;
  let shown = {};
  let run = 0;
  let frameRequest = null;
  let restTimer = null;
  let isResting = true;

  function relight(view, paper) {
    lit?.box.dispose();
    const inPixels = compose(scale(pixelRatio), view);
    const paintGround = (canvas) =>
      paintPaper(canvas, {
        paper,
        deskColor: colors.desk,
        view: inPixels,
        pixelRatio,
      });
    const box = createLightBox({
      surface,
      surfaces,
      painter,
      view: inPixels,
      paintGround,
    });
    const onScreen = [0, 0, width, height];
    const withPaper = unite(
      onScreen,
      moveBounds([0, 0, paper.width, paper.height], view),
    );
    const showsAll = withPaper.every((side, index) => side === onScreen[index]);
    lit = {box, view, showsAll, paperColor: paper.paperColor};
  }

  // Null while some of the ink is still loading.
  function pilesFor(state, record, {patch, wetInk}) {
    const sources = {state, record, patch, wetInk};
    if (Object.keys(sources).some((name) => sources[name] !== shown[name])) {
      const scene = patch ? applyPatch(state.scene, patch) : state.scene;
      const desk = deskOf({...state, scene}, record);
      const piles = pilesOnDesk(desk, {
        passingFrame: state.passingFrame,
        wetInk,
      });
      const cels = piles.flatMap((pile) => pile.cels);
      const wanted = [
        ...drawingsAhead(state),
        ...cels.map(({drawing}) => drawing),
      ];
      editor.loadInk(wanted.map(({id}) => id));
      if (state.passingFrame === null) run++;
      shown = {
        ...sources,
        piles: cels.every(({strokes}) => strokes) ? piles : null,
      };
    }
    return shown.piles;
  }

  function paint() {
    frameRequest = null;
    const state = editor.store.getState();
    const draft = editor.draft.getState();
    const {view} = editor.disc.store.getState();
    const lastPiles = shown.piles;
    const piles = pilesFor(state, settings.getState(), draft);
    const hasMoved = lit && !isSameMatrix(view, lit.view);
    if (hasMoved && !isResting && piles === lastPiles) {
      surfaceView.slip(compose(view, inverse(lit.view)));
    } else if (piles) {
      const {project} = state.scene;
      if (hasMoved || lit?.paperColor !== project.paperColor)
        relight(view, project);
      const damage = lit.box.show(piles, run);
      if (hasPixels(damage)) surfaceView.show(surface, damage);
      else surfaceView.slip(scale(1));
    }
  }

  function paintSoon() {
    frameRequest ??= requestAnimationFrame(paint);
  }

  function rest() {
    restTimer = null;
    if (editor.store.getState().passingFrame === null) lit?.box.getReady();
    if (!isResting) paintSoon();
    isResting = true;
  }

  function restLater() {
    clearTimeout(restTimer);
    restTimer = setTimeout(rest, REST_MS);
  }

  const stops = [
    editor.draft.subscribe(paintSoon),
    settings.subscribe(paintSoon),
    editor.store.subscribe(() => {
      restLater();
      paintSoon();
    }),
    editor.disc.store.subscribe(() => {
      // Paper that was off the screen must not wait for the move to end.
      if (lit?.showsAll || restTimer === null) restLater();
      if (frameRequest === null) isResting = false;
      paintSoon();
    }),
  ];
  paint();

  return () => {
    stops.forEach((stop) => stop());
    cancelAnimationFrame(frameRequest);
    clearTimeout(restTimer);
    lit?.box.dispose();
    surface.dispose();
  };
}
