import {View} from 'react-native';

import {Button, Label, LabelledRow} from '../../../controls';
import {colors, row} from '../../../controls/theme';
import {getRangeLength} from '../../../scene/frame-edits';
import {repeatRange, setRangeStep} from '../../../scene/retiming';
import drawingSteps from '../../drawing-steps';
import {useEditorState} from '../../session';
import {countOf} from '../../words';

const REPEAT_COUNTS = [1, 2, 3];

const styles = {
  section: {gap: 4, paddingVertical: 4},
  buttons: {...row, gap: 4},
  button: {paddingHorizontal: 8, backgroundColor: colors.well},
};

// The range commands that apply to the active level. They are disabled while
// `range` is null.
export default function RangeTiming({range, frameCount, onEdit}) {
  const level = useEditorState(({scene, cell}) => scene.levels[cell.levelId]);

  const repeatThrough = (lastFrame) =>
    onEdit('repeat', (scene) => repeatRange(scene, level.id, range, lastFrame));

  const setStep = (step) =>
    onEdit('timing', (scene) => setRangeStep(scene, level.id, range, step));

  return (
    <View style={styles.section}>
      <Label as="caption" numberOfLines={1}>
        On level {level.name}
      </Label>
      <LabelledRow label="Repeat">
        <View style={styles.buttons}>
          {REPEAT_COUNTS.map((count) => (
            <Button
              key={count}
              label={`Repeat ${countOf(count, 'more time')}`}
              text={`+${count}`}
              disabled={!range}
              onPress={() =>
                repeatThrough(range.to + count * getRangeLength(range))
              }
              style={styles.button}
            />
          ))}
          <Button
            label="Repeat to end"
            text="To end"
            disabled={!range || range.to === frameCount}
            onPress={() => repeatThrough(frameCount)}
            style={styles.button}
          />
        </View>
      </LabelledRow>
      <LabelledRow label="Put on">
        <View style={styles.buttons}>
          {drawingSteps.map(({value, label}) => (
            <Button
              key={value}
              label={`Put on ${label.toLowerCase()}`}
              text={label}
              disabled={!range}
              onPress={() => setStep(value)}
              style={styles.button}
            />
          ))}
        </View>
      </LabelledRow>
    </View>
  );
}
