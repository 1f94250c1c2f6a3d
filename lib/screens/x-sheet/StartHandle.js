import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {cover} from '../../controls/theme';
import {moveExposureStart} from '../../scene/retiming';
import {useEditor} from '../session';
import {getRowTop} from './layout';
import {useSheet} from './sheet-context';
import useRowDrag from './use-row-drag';

// Covers the label of the selected exposure, which starts at `frame`.
export default function StartHandle({frame}) {
  const editor = useEditor();
  const {previewEdit} = useSheet();
  const createEdit = (frameOffset) => (scene, cell) =>
    moveExposureStart(scene, cell, frame + frameOffset);
  const gesture = useRowDrag({
    top: getRowTop(frame),
    // Scrolling would unmount the row that holds this view.
    canAutoScroll: false,
    onChange: ({frameOffset}) => previewEdit(createEdit(frameOffset)),
    onCommit: ({frameOffset}) => editor.edit('timing', createEdit(frameOffset)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={cover} />
    </GestureDetector>
  );
}
