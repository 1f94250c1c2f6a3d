import FilePlus from 'lucide-react-native/icons/file-plus';

import {Button, Choice, Label, Popover, useAnchor} from '../../controls';
import {floating} from '../../controls/theme';
import {addNextDrawing} from '../../scene/exposing';
import drawingSteps from '../drawing-steps';
import {useEditor, useKeys, useSetting} from '../session';

export default function NextDrawingButton({isCompact}) {
  const editor = useEditor();
  const step = useSetting('drawingStep');
  const {ref, anchor, open, close} = useAnchor();
  const addDrawing = () =>
    editor.edit('next drawing', (scene, cell) =>
      addNextDrawing(scene, cell, step.value),
    );

  useKeys({n: addDrawing});

  function pickStep(value) {
    step.onChange(value);
    close();
  }

  return (
    <>
      <Button
        ref={ref}
        label="Next drawing"
        text={isCompact ? null : 'Next drawing'}
        icon={FilePlus}
        onPress={addDrawing}
        onLongPress={open}
        style={floating}
      />
      {anchor && (
        <Popover label="Animate on" anchor={anchor} width={224} onClose={close}>
          <Label as="caption">Animate on</Label>
          <Choice
            label="Animate on"
            options={drawingSteps}
            value={step.value}
            onChange={pickStep}
          />
        </Popover>
      )}
    </>
  );
}
