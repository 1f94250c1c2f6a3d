import {useMemo} from 'react';
import {View} from 'react-native';

import {exposureIn} from '../../scene/queries';
import {useEditorState} from '../session';
import {getCellElementId} from './Cell';
import {listFrames} from './layout';
import Row from './Row';
import {useDisplayedState, useSheet} from './sheet-context';

const MENU_KEYS = ['Enter', ' '];

// The mounted cells, as one tab stop. The Canvas's arrow key shortcuts move the
// selection; MENU_KEYS and the context menu key open the selected cell's menu.
export default function Grid({levels, mountedRange, style}) {
  const {openCellMenu} = useSheet();
  const [levelId, selectedFrame, frameCount, levelsById, drawings, columns] =
    useDisplayedState((state) => [
      state.cell.levelId,
      state.cell.frame,
      state.scene.project.frameCount,
      state.scene.levels,
      state.scene.drawings,
      state.scene.columns,
    ]);
  const cell = {levelId, frame: selectedFrame};
  const tables = useMemo(
    () => ({levels: levelsById, drawings, columns}),
    [levelsById, drawings, columns],
  );
  // From the committed scene, so the handle stays mounted while it is dragged.
  const startHandleFrame = useEditorState((state) =>
    state.scene.levels[state.cell.levelId].locked
      ? null
      : exposureIn(state.scene, state.cell)?.frame,
  );
  const frames = listFrames(mountedRange);
  const isCellMounted =
    frames.includes(cell.frame) && levels.some(({id}) => id === cell.levelId);

  function openMenu(event) {
    event.preventDefault();
    openCellMenu(cell);
  }

  return (
    <View
      role="grid"
      aria-label="Exposure sheet"
      aria-rowcount={frameCount}
      aria-activedescendant={isCellMounted ? getCellElementId(cell) : undefined}
      tabIndex={0}
      onKeyDown={(event) => MENU_KEYS.includes(event.key) && openMenu(event)}
      onContextMenu={openMenu}
      style={style}>
      {frames.map((frame) => (
        <Row
          key={frame}
          tables={tables}
          levels={levels}
          frame={frame}
          selectedLevelId={frame === cell.frame ? cell.levelId : null}
          startHandleLevelId={frame === startHandleFrame ? cell.levelId : null}
        />
      ))}
    </View>
  );
}
