import {stepDrawing} from '../../editor/flip';
import {clamp} from '../../ink/measure';
import {toggleKey} from '../../scene/exposing';
import {levelsInOrder} from '../../scene/queries';
import {RANGES} from '../../storage/settings';
import sizeSettingOf from '../brush/size-setting';
import {useEditor, useKeys, useSession} from '../session';

export const SHORTCUTS = [
  ['Space', 'Play or stop'],
  ['Up, Down', 'Previous or next frame'],
  ['Left, Right', 'Level below or above'],
  [', .', 'Previous or next drawing'],
  ['N', 'Next drawing'],
  ['K', 'Mark or unmark a key'],
  ['Enter', 'Cell menu, in the X-Sheet'],
  ['Shift+Enter', 'Long-press a button'],
  ['B E X L', 'Pen, gum, hard eraser, peg'],
  ['O', 'Light table'],
  ['[ ]', 'Smaller or larger tool'],
  ['0', 'Fit paper'],
  ['Ctrl/Cmd+Z', 'Undo; with Shift, redo'],
  ['Escape', 'Close or stop'],
];

const SIZE_STEP = 1.2;

export default function useShortcuts({onBack, closeSheet}) {
  const editor = useEditor();
  const {settings} = useSession();
  const now = editor.store.getState;

  const stepFrame = (way) => editor.goTo({frame: now().cell.frame + way});

  function stepLevel(way) {
    const levels = levelsInOrder(now().scene);
    const level =
      levels[levels.findIndex(({id}) => id === now().cell.levelId) + way];
    if (level) editor.goTo({levelId: level.id});
  }

  function resize(factor) {
    const name = sizeSettingOf(now().tool);
    const size = Math.round(settings.getState()[name] * factor * 10) / 10;
    settings.setState({
      [name]: clamp(size, RANGES[name].min, RANGES[name].max),
    });
  }

  useKeys({
    GoBack: closeSheet || onBack,
    Escape: closeSheet || editor.stop,
    Space: () => (now().isPlaying ? editor.stop() : editor.play()),
    ArrowUp: () => stepFrame(-1),
    ArrowDown: () => stepFrame(1),
    ArrowLeft: () => stepLevel(-1),
    ArrowRight: () => stepLevel(1),
    ',': () => stepDrawing(editor, settings.getState().flipThrough, -1),
    '.': () => stepDrawing(editor, settings.getState().flipThrough, 1),
    k: () => editor.edit('key', toggleKey),
    b: () => editor.pickTool('pen'),
    e: () => editor.pickTool('gum'),
    x: () => editor.pickTool('hardEraser'),
    l: () => editor.pickTool('peg'),
    o: () => settings.setState(({lightTable}) => ({lightTable: !lightTable})),
    '[': () => resize(1 / SIZE_STEP),
    ']': () => resize(SIZE_STEP),
    0: editor.disc.fitPaper,
    'Control+z': editor.undo,
    'Meta+z': editor.undo,
    'Control+Shift+z': editor.redo,
    'Meta+Shift+z': editor.redo,
  });
}
