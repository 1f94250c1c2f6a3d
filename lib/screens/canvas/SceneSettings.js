import {useState} from 'react';

import {
  Choice,
  Dialog,
  Field,
  Label,
  LabelledRow,
  useForm,
} from '../../controls';
import Palette from '../color';
import {frameRateOptions, sceneFields} from '../scene-fields';
import {useEditor, useEditorState} from '../session';

const fields = {name: sceneFields.name, frameCount: sceneFields.frameCount};

const PAPER_COLORS = ['#ffffff', '#fbf3df', '#e3eef7', '#c9c9c9', '#1d1d1d'];

export default function SceneSettings({onClose}) {
  const editor = useEditor();
  const project = useEditorState(({scene}) => scene.project);
  const [fps, setFps] = useState(project.fps);
  const [paperColor, setPaperColor] = useState(project.paperColor);
  const {field, submit} = useForm(fields, project, (typed) => {
    editor.edit('scene settings', (scene) => ({
      project: {...scene.project, ...typed, fps, paperColor},
    }));
    onClose();
  });
  return (
    <Dialog
      title="Scene"
      onClose={onClose}
      actions={[{label: 'Save', onPress: submit}]}>
      <Field label="Name" {...field('name')} />
      <Field
        label="Length"
        unit="frames"
        inputMode="numeric"
        {...field('frameCount')}
      />
      <LabelledRow label="Frames a second">
        <Choice
          label="Frames a second"
          options={frameRateOptions}
          value={fps}
          onChange={setFps}
        />
      </LabelledRow>
      <Label>Paper colour</Label>
      <Palette
        label="Paper colour"
        colors={PAPER_COLORS}
        value={paperColor}
        onChange={setPaperColor}
      />
    </Dialog>
  );
}
