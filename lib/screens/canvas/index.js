import {useEffect, useRef, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {floating} from '../../controls/theme';
import {clamp} from '../../ink/measure';
import Paper from '../paper';
import {useEditor, useSetting} from '../session';
import XSheet from '../x-sheet';
import Controls from './Controls';
import SceneSettings from './SceneSettings';
import useLayout from './use-layout';
import useShortcuts from './use-shortcuts';

const styles = {
  fill: {flex: 1},
  sheet: {...floating, borderRadius: 0},
};

const PADDING_FOR_EDGE = {
  top: 'paddingTop',
  right: 'paddingRight',
  bottom: 'paddingBottom',
  left: 'paddingLeft',
};
const OPPOSITE_EDGE = {right: 'left', left: 'right', bottom: 'top'};

// Keeps clear of the screen's notches on every edge but one, which is not the screen's.
const clearOfInsets = (insets, innerEdge) =>
  Object.fromEntries(
    Object.entries(PADDING_FOR_EDGE).map(([edge, padding]) => [
      padding,
      edge === innerEdge ? 0 : insets[edge],
    ]),
  );

export default function Canvas({onBack, onExport}) {
  const editor = useEditor();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const {isPhone, isUpright, across} = useLayout();
  const penSide = useSetting('leftHanded').value ? 'left' : 'right';
  const canFingerDraw = useSetting('fingerDraws').value;
  const [isSheetOpen, setSheetOpen] = useState(!isPhone);
  const [isSettingsOpen, setSettingsOpen] = useState(false);
  const hasRoom = useStore(editor.disc.store, ({fit}) => fit !== null);
  const deskRef = useRef(null);
  const sheetEdge = isUpright ? 'bottom' : penSide;
  const sheetSize = isUpright
    ? {height: Math.round(Math.min(height * 0.38, 420)) + insets.bottom}
    : {width: clamp(width - 760, 232, 304) + insets[penSide]};

  useShortcuts({
    onBack,
    closeSheet: isPhone && isSheetOpen && (() => setSheetOpen(false)),
  });
  useEffect(() => editor.stop, [editor]);

  return (
    <View style={[styles.fill, !isUpright && across]}>
      <View
        ref={deskRef}
        collapsable={false}
        style={[styles.fill, clearOfInsets(insets, isSheetOpen && sheetEdge)]}>
        {hasRoom && <Paper />}
        <Controls
          deskRef={deskRef}
          isSheetOpen={isSheetOpen}
          onSheet={setSheetOpen}
          onBack={onBack}
          onExport={onExport}
          onSceneSettings={() => setSettingsOpen(true)}
        />
      </View>
      {isSheetOpen && (
        // On Android an active gesture cancels every touch under its root view.
        // A separate root keeps a palm on the sheet from ending the stroke.
        <GestureHandlerRootView
          unstable_forceActive
          style={[
            styles.sheet,
            sheetSize,
            clearOfInsets(insets, OPPOSITE_EDGE[sheetEdge]),
          ]}>
          <XSheet hasPalmRejection={!canFingerDraw} />
        </GestureHandlerRootView>
      )}
      {isSettingsOpen && (
        <SceneSettings onClose={() => setSettingsOpen(false)} />
      )}
    </View>
  );
}
