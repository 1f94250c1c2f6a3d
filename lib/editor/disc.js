import {compose, scale} from 'transformation-matrix';
import {createStore} from 'zustand';

import {centreOf} from '../ink/bounds';
import {slide} from '../ink/placement';
import {fitView, moveView} from '../tools/paper-view';

// The animation disc: how the paper lies on the screen. Its `view` takes paper
// units to points, and is `fit` itself until the animator moves it. Both are
// null until the disc is given its room.
export default function createDisc() {
  const store = createStore(() => ({view: null, fit: null}));
  let centre = {x: 0, y: 0};

  return {
    store,

    // A moved view keeps its offset from the centre of `room`, so that it stays visible.
    setRoom(paper, room) {
      const previous = store.getState();
      const fit = fitView(paper, room);
      const translation = slide(centre, centreOf(room));
      const isFitted = previous.view === previous.fit;
      centre = centreOf(room);
      store.setState({
        fit,
        view: isFitted ? fit : compose(translation, previous.view),
      });
    },

    fitPaper: () => store.setState(({fit}) => ({view: fit})),

    mirror: () =>
      store.setState(({view}) => ({
        view: compose(scale(-1, 1, centre.x, centre.y), view),
      })),

    // Each move is measured from where the paper lay when it was gripped.
    grip() {
      const {view, fit} = store.getState();
      return {
        move: (move, pivot) =>
          store.setState({view: moveView({view, fit}, move, pivot)}),
        cancel: () => store.setState({view}),
      };
    },
  };
}
