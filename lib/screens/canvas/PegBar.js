import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import {useEffect} from 'react';
import {View} from 'react-native';

import {Button, Label, Tray} from '../../controls';
import {colors, RADIUS, row} from '../../controls/theme';
import getDesk from '../../editor/desk';
import {repeg, returnAll, returnToPegs} from '../../scene/pegging';
import placeBetween, {
  canPlaceBetween,
  extremesAround,
} from '../../scene/place-between';
import {formatDrawingLabel} from '../../scene/queries';
import {getOffPegDrawings} from '../../scene/registration';
import {useEditor, useEditorState, useSettings} from '../session';

const styles = {
  bar: {flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%'},
  hint: {paddingHorizontal: 8, textAlign: 'center'},
  badge: {
    ...row,
    columnGap: 8,
    marginHorizontal: 4,
    minHeight: 36,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.caution,
  },
  drawingLabel: {maxWidth: 120},
};

// Fits the bar on one row of a 360 pt screen.
const compactStyles = {
  badge: {flexDirection: 'column'},
  drawingLabel: {maxWidth: 48},
  button: {paddingHorizontal: 8},
};

// Fits the bar in the margin beside the paper on a landscape phone.
const verticalStyles = {
  bar: {alignItems: 'stretch', maxWidth: 116, paddingTop: 4},
  button: {
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 6,
    paddingVertical: 6,
  },
};

function OffPegBadge({label, isCompact}) {
  return (
    <View style={[styles.badge, isCompact && compactStyles.badge]}>
      <Label as="caption" color={colors.text}>
        Off peg
      </Label>
      <Label
        as="smallNumber"
        color={colors.text}
        numberOfLines={1}
        style={[styles.drawingLabel, isCompact && compactStyles.drawingLabel]}>
        {label}
      </Label>
    </View>
  );
}

function PlaceBetweenButton({scene, cell, ...props}) {
  const {edit, loadInk} = useEditor();

  useEffect(() => {
    loadInk(extremesAround(scene, cell).map(({drawingId}) => drawingId));
  }, [loadInk, scene, cell]);

  return (
    <Button
      label="Place between"
      icon={FoldHorizontal}
      disabled={!canPlaceBetween(scene, cell)}
      onPress={() => edit('place between', placeBetween)}
      {...props}
    />
  );
}

export default function PegBar({isCompact, isVertical}) {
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
  const offPegDrawings = getOffPegDrawings(scene);
  if (tool !== 'peg' && offPegDrawings.length === 0) return null;
  const drawing = getDesk(state, settings).held ?? offPegDrawings[0];
  const buttonStyle = [
    isCompact && compactStyles.button,
    isVertical && verticalStyles.button,
  ];
  const renderHint = (text, color) =>
    !isCompact && (
      <Label as="caption" color={color}>
        {text}
      </Label>
    );

  return (
    <Tray
      upright={isVertical}
      style={isVertical ? verticalStyles.bar : styles.bar}>
      {drawing ? (
        <OffPegBadge
          label={formatDrawingLabel(scene, drawing)}
          isCompact={isCompact}
        />
      ) : (
        <Label as="caption" style={styles.hint}>
          Tap a drawing or lasso a part
        </Label>
      )}
      {tool === 'peg' && (
        <PlaceBetweenButton
          scene={scene}
          cell={cell}
          text={isCompact && drawing ? null : 'Place between'}
          style={buttonStyle}
        />
      )}
      {drawing && (
        <View style={!isVertical && row}>
          <Button
            label="Re-peg"
            text="Re-peg"
            onPress={() =>
              edit('re-peg', (current) => repeg(current, drawing.id))
            }
            style={buttonStyle}>
            {renderHint('keep here')}
          </Button>
          <Button
            label="Return"
            text="Return"
            tone="primary"
            onPress={() =>
              edit('return', (current) => returnToPegs(current, drawing.id))
            }
            style={buttonStyle}>
            {renderHint('put back', colors.onDark)}
          </Button>
          {offPegDrawings.length > 1 && (
            <Button
              label="Return all"
              onPress={() => edit('return all', returnAll)}
              style={buttonStyle}
            />
          )}
        </View>
      )}
    </Tray>
  );
}
