import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';

import {Button, LabelledRow} from '../../controls';
import {colors, RADIUS} from '../../controls/theme';
import suggestCurve from '../../ink/calibration';
import {packSamples} from '../../ink/samples';
import {makeDrawing, makeStroke} from '../../scene/records';
import {useServices} from '../../services/context';
import readContact from '../../tools/contact';
import Miniature from '../Miniature';
import {useSetting} from '../session';
import CurveChoice, {CURVE_NAMES} from './CurveChoice';
import CurvePlot from './CurvePlot';

const HEIGHT = 120;
const FEWEST_SAMPLES = 20;
const MOST_SAMPLES = 1500;
const PEN = {color: colors.text, baseWidth: 8, opacity: 1, smoothing: 0.3};

const styles = {
  bench: {flexDirection: 'row', gap: 10, marginVertical: 8},
  pad: {
    flex: 1,
    height: HEIGHT,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
};

function adviceFor({device}, suggestion) {
  if (suggestion) return `${CURVE_NAMES[suggestion.curve]} suits your hand.`;
  if (device && device !== 'pen') return 'Only a stylus has pressure.';
  return 'Scribble above with your stylus, as you usually draw.';
}

// `onScribbling` lets the page hold still under the pen.
export default function Calibration({onScribbling}) {
  const {PenView} = useServices();
  const {value: pressureCurve, onChange} = useSetting('pressureCurve');
  const [width, setWidth] = useState(0);
  const [scribble, setScribble] = useState({samples: []});
  const {device, samples} = scribble;

  const onPen = useCallback(
    ({phase, pointerId, ...contact}) => {
      const arrived = readContact(contact.samples).map((sample) => ({
        ...sample,
        fade: 1,
      }));
      if (phase === 'down') {
        onScribbling(true);
        setScribble({pointerId, device: contact.device, samples: arrived});
      } else if (phase === 'move') {
        setScribble((was) =>
          was.pointerId === pointerId
            ? {
                ...was,
                samples: [...was.samples, ...arrived].slice(-MOST_SAMPLES),
              }
            : was,
        );
      } else if (phase === 'up' || phase === 'cancel') {
        onScribbling(false);
      }
    },
    [onScribbling],
  );

  const paper = useMemo(
    () => ({width, height: HEIGHT, paperColor: colors.paper}),
    [width],
  );
  const cels = useMemo(() => {
    if (samples.length === 0) return [];
    const points = packSamples(
      samples.map((sample) => ({
        ...sample,
        time: sample.time - samples[0].time,
      })),
    );
    return [
      {
        drawing: makeDrawing(),
        strokes: [makeStroke({...PEN, pressureCurve, points})],
        opacity: 1,
      },
    ];
  }, [samples, pressureCurve]);
  const suggestion =
    device === 'pen' && samples.length >= FEWEST_SAMPLES
      ? suggestCurve(samples.map(({pressure}) => pressure))
      : null;

  return (
    <>
      <CurveChoice />
      <View style={styles.bench}>
        <View
          style={styles.pad}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && <Miniature paper={paper} cels={cels} box={paper} />}
          <PenView label="Test pad" onPen={onPen} />
        </View>
        <CurvePlot
          chosen={pressureCurve}
          usual={suggestion?.usual}
          size={HEIGHT}
        />
      </View>
      <LabelledRow label={adviceFor(scribble, suggestion)}>
        {suggestion && suggestion.curve !== pressureCurve && (
          <Button
            label={`Use ${CURVE_NAMES[suggestion.curve]}`}
            tone="primary"
            onPress={() => onChange(suggestion.curve)}
          />
        )}
      </LabelledRow>
    </>
  );
}
