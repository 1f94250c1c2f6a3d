import {createRef} from 'react';
import {Animated} from 'react-native';
import {createStore} from 'zustand';

import {applyPatch} from '../../scene/patch';
import {levelsInOrder} from '../../scene/queries';
import Refusal from '../../scene/refusal';
import {COLUMN_WIDTH, GUTTER_WIDTH, HEADER_HEIGHT, ROW_HEIGHT} from './layout';
import createScrollAxis from './scroll-axis';

// The X-Sheet's view state and the commands that its components share.
export default function createSheetController(editor) {
  const store = createStore(() => ({
    // {scene, cell} shown in place of the editor's during a retiming drag.
    preview: null,
    // Keeps the scroll content from shrinking under the pointer during a drag.
    minFrameCount: 0,
    // {from, to}
    markedRange: null,
    // {type, anchor, levelId}, where type is 'cell', 'level' or 'frames'.
    menu: null,
  }));
  const rootRef = createRef();
  const rows = createScrollAxis({
    axis: 'y',
    itemSize: ROW_HEIGHT,
    overscan: 8,
    batchSize: 2,
  });
  const columns = createScrollAxis({
    axis: 'x',
    itemSize: COLUMN_WIDTH,
    overscan: 1,
    batchSize: 1,
  });
  let isDragging = false;

  // A touch during a stroke is the palm of the drawing hand.
  const canAcceptInput = () =>
    !isDragging && !editor.draft.getState().isDrawing;

  const getLevelIndex = (levelId) =>
    levelsInOrder(editor.store.getState().scene).findIndex(
      ({id}) => id === levelId,
    );

  // Without `frame` the anchor is in the header; without levelId, in the gutter.
  function openMenu(type, {levelId, frame} = {}) {
    rootRef.current.measureInWindow((rootX, rootY) => {
      const anchor = {
        x: rootX,
        y: rootY,
        width: GUTTER_WIDTH,
        height: HEADER_HEIGHT,
      };
      if (levelId) {
        anchor.x +=
          GUTTER_WIDTH + columns.getItemPosition(getLevelIndex(levelId));
        anchor.width = COLUMN_WIDTH;
      }
      if (frame) {
        anchor.y += HEADER_HEIGHT + rows.getItemPosition(frame - 1);
        anchor.height = ROW_HEIGHT;
      }
      store.setState({menu: {type, anchor, levelId}});
    });
  }

  function openCellMenu(cell) {
    if (!canAcceptInput()) return;
    editor.goTo(cell);
    openMenu('cell', cell);
  }

  function pressCell(cell) {
    if (!canAcceptInput()) return;
    const {cell: selected, isPlaying} = editor.store.getState();
    const isSelected =
      selected.levelId === cell.levelId && selected.frame === cell.frame;
    if (isSelected && !isPlaying) openMenu('cell', cell);
    else editor.goTo(cell);
  }

  // A refused edit keeps the last preview; committing it shows the message.
  function previewEdit(makePatch) {
    const {scene, cell} = editor.store.getState();
    try {
      const patch = makePatch(scene, cell) ?? {};
      const preview = {
        scene: applyPatch(scene, patch),
        cell: patch.goTo ?? cell,
      };
      store.setState(({minFrameCount}) => ({
        preview,
        minFrameCount: Math.max(
          minFrameCount,
          preview.scene.project.frameCount,
        ),
      }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  return {
    store,
    rootRef,
    rows,
    columns,
    scrollX: new Animated.Value(0),
    canAcceptInput,
    openMenu,
    openCellMenu,
    pressCell,
    previewEdit,
    isDragging: () => isDragging,
    markRange: (markedRange) => store.setState({markedRange}),
    closeMenu: () => store.setState({menu: null, markedRange: null}),

    startDrag() {
      isDragging = true;
    },

    endDrag() {
      store.setState({preview: null, minFrameCount: 0});
      // Deferred, because a browser dispatches a click after a mouse drag.
      setTimeout(() => {
        isDragging = false;
      });
    },
  };
}
