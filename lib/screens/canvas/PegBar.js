import {useEffect} from 'react';
import {View} from 'react-native';

import {Button, Label, Tray} from '../../controls';
import {colors, RADIUS, row, TARGET} from '../../controls/theme';
import getDesk from '../../editor/desk';
import {repeg, returnAll, returnToPegs} from '../../scene/pegging';
import placeBetween, {
  canPlaceBetween,
  extremesAround,
} from '../../scene/place-between';
import {labelOf} from '../../scene/queries';
import {drawingsOffPeg} from '../../scene/registration';
import {useEditor, useEditorState, useSettings} from '../session';

const styles = {
  bar: {flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%'},
  which: {...row, gap: 10, minHeight: TARGET, paddingHorizontal: 10},
  badge: {
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.caution,
  },
  drawing: {maxWidth: 120},
};

function PlaceBetweenButton({scene, cell}) {
  const {edit, loadInk} = useEditor();

  useEffect(() => {
    loadInk(extremesAround(scene, cell).map(({drawingId}) => drawingId));
  }, [loadInk, scene, cell]);

  return (
    <Button
      label="Place between"
      disabled={!canPlaceBetween(scene, cell)}
      onPress={() => edit('place between', placeBetween)}
    />
  );
}

export default function PegBar({isCompact}) {
  const {edit} = useEditor();
  const settings = useSettings();
  const state = useEditorState(({scene, cell, loop, heldDrawingId, tool}) => ({
    scene,
    cell,
    loop,
    heldDrawingId,
    tool,
  }));
  const {scene, cell, tool} = state;
  const offPeg = drawingsOffPeg(scene);
  if (tool !== 'peg' && offPeg.length === 0) return null;
  const drawing = getDesk(state, settings).held ?? offPeg[0];
  const hint = (text, color) =>
    !isCompact && (
      <Label as="caption" color={color}>
        {text}
      </Label>
    );

  return (
    <Tray style={styles.bar}>
      <View style={styles.which}>
        {drawing ? (
          <>
            <View style={styles.badge}>
              <Label as="caption" color={colors.text}>
                Off peg
              </Label>
            </View>
            <Label as="number" numberOfLines={1} style={styles.drawing}>
              {labelOf(scene, drawing)}
            </Label>
          </>
        ) : (
          <Label as="caption">Tap a drawing or lasso a part</Label>
        )}
      </View>
      {tool === 'peg' && <PlaceBetweenButton scene={scene} cell={cell} />}
      {drawing && (
        <View style={row}>
          <Button
            label="Re-peg"
            text="Re-peg"
            onPress={() => edit('re-peg', (now) => repeg(now, drawing.id))}>
            {hint('keep here')}
          </Button>
          <Button
            label="Return"
            text="Return"
            tone="primary"
            onPress={() =>
              edit('return', (now) => returnToPegs(now, drawing.id))
            }>
            {hint('put back', colors.onDark)}
          </Button>
          {offPeg.length > 1 && (
            <Button
              label="Return all"
              onPress={() => edit('return all', returnAll)}
            />
          )}
        </View>
      )}
    </Tray>
  );
}
