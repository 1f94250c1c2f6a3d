import {useSheet, useSheetState} from '../sheet-context';
import CellMenu from './CellMenu';
import FramesMenu from './FramesMenu';
import LevelMenu from './LevelMenu';

const MENUS_BY_TYPE = {cell: CellMenu, frames: FramesMenu, level: LevelMenu};

// Each menu shows its follow-up forms in its own popover, because iOS cannot
// present a Modal while another is being dismissed.
export default function SheetMenu() {
  const {closeMenu} = useSheet();
  const menu = useSheetState((state) => state.menu);
  if (!menu) return null;
  const Menu = MENUS_BY_TYPE[menu.type];
  return (
    <Menu anchor={menu.anchor} levelId={menu.levelId} onClose={closeMenu} />
  );
}
