import {useMemo} from 'react';
import {View} from 'react-native';

import {RADIUS} from '../../controls/theme';
import {packSamples} from '../../ink/samples';
import {makeDrawing, makeStroke} from '../../scene/records';
import {brushOf} from '../../tools/pen';
import Miniature from '../Miniature';
import {useEditorState, useSettings} from '../session';

const SIZE = {width: 294, height: 72};
const SAMPLE_COUNT = 100;

const styles = {
  frame: {
    alignItems: 'center',
    marginTop: 4,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
};

// A swelling wave by a slightly shaky hand, so that every control shows in it.
const points = packSamples(
  Array.from({length: SAMPLE_COUNT + 1}, (_, index) => {
    const share = index / SAMPLE_COUNT;
    const swell = Math.sin(share * Math.PI);
    return {
      x: 24 + share * (SIZE.width - 48),
      y:
        SIZE.height / 2 -
        14 * Math.sin(share * 2 * Math.PI) +
        swell * Math.sin(index * 1.1),
      pressure: 0.1 + 0.9 * swell,
      fade: 1,
      time: index * 3,
    };
  }),
);

export default function SampleLine() {
  const settings = useSettings();
  const paperColor = useEditorState(({scene}) => scene.project.paperColor);
  const paper = useMemo(() => ({...SIZE, paperColor}), [paperColor]);
  const cels = useMemo(
    () => [
      {
        drawing: makeDrawing(),
        strokes: [makeStroke({...brushOf(settings), points})],
        opacity: 1,
      },
    ],
    [settings],
  );
  return (
    <View accessible role="img" aria-label="Sample line" style={styles.frame}>
      <Miniature paper={paper} cels={cels} box={SIZE} />
    </View>
  );
}
