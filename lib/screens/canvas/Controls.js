import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table-2';

import {Button, PassThrough, Rule, Tray} from '../../controls';
import {INSET} from '../../controls/theme';
import BrushChip from '../brush';
import FlipStrip from './FlipStrip';
import LightTableButton from './LightTableButton';
import NextDrawingButton from './NextDrawingButton';
import Room from './Room';
import SceneName from './SceneName';
import {HistoryButtons, ToolButtons} from './ToolButtons';
import Transport from './Transport';
import useLayout from './use-layout';

const styles = {
  controls: {flex: 1, gap: INSET, padding: INSET},
  bar: {flexWrap: 'wrap', justifyContent: 'space-between', gap: INSET},
  group: {gap: INSET},
  flipping: {flexGrow: 1, gap: INSET},
  middle: {flex: 1, gap: INSET},
  tools: {alignSelf: 'center'},
};

// Everything that floats over the paper, placed for the screen and the hand.
export default function Controls({
  deskRef,
  isSheetOpen,
  onSheet,
  onBack,
  onExport,
  onSceneSettings,
}) {
  const {isPhone, isNarrow, isUpright, across} = useLayout();
  const hasToolRow = isPhone && isUpright;
  return (
    <PassThrough style={styles.controls}>
      <PassThrough style={[styles.bar, across]}>
        <PassThrough style={[styles.group, across]}>
          <Tray style={across}>
            <Button label="Library" icon={LayoutGrid} onPress={onBack} />
            {!isPhone && <SceneName onPress={onSceneSettings} />}
          </Tray>
          {isPhone && <Transport isCompact onSceneSettings={onSceneSettings} />}
          {isPhone && !isUpright && (
            <Tray>
              <HistoryButtons />
            </Tray>
          )}
        </PassThrough>
        <Tray style={across}>
          <LightTableButton isCompact={isNarrow} />
          <Button label="Export" icon={Share} onPress={onExport} />
          <Button
            label="X-Sheet"
            icon={Table}
            isOn={isSheetOpen}
            onPress={() => onSheet(!isSheetOpen)}
          />
        </Tray>
      </PassThrough>

      {hasToolRow && (
        <PassThrough style={[styles.bar, across]}>
          <Tray>
            <ToolButtons />
            <Rule />
            <HistoryButtons />
          </Tray>
          <BrushChip isCompact={isNarrow} />
        </PassThrough>
      )}

      <PassThrough style={[styles.middle, across]}>
        {!hasToolRow && (
          <Tray upright style={styles.tools}>
            <ToolButtons />
            {!isPhone && <Rule across />}
            {!isPhone && <HistoryButtons />}
          </Tray>
        )}
        <Room deskRef={deskRef} />
      </PassThrough>

      <PassThrough style={[styles.bar, across]}>
        <PassThrough style={[styles.flipping, across]}>
          <FlipStrip />
          {!isPhone && <Transport />}
        </PassThrough>
        <PassThrough style={[styles.group, across]}>
          <NextDrawingButton isCompact={isPhone || isUpright} />
          {!hasToolRow && <BrushChip />}
        </PassThrough>
      </PassThrough>
    </PassThrough>
  );
}
