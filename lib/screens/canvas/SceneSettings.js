import {useState} from 'react';

import {Dialog, Field, Label, useForm} from '../../controls';
import Palette from '../color';
import FrameRateChoice from '../FrameRateChoice';
import {sceneFields} from '../scene-fields';
import {useEditor, useEditorState} from '../session';

const fields = {name: sceneFields.name, frameCount: sceneFields.frameCount};

const PAPER_COLORS = ['#ffffff', '#fbf3df', '#e3eef7', '#c9c9c9', '#1d1d1d'];

export default function SceneSettings({onClose}) {
  const editor = useEditor();
  const project = useEditorState(({scene}) => scene.project);
  const [fps, setFps] = useState(project.fps);
  const [paperColor, setPaperColor] = useState(project.paperColor);

  function saveSettings(typedValues) {
    const values = {...typedValues, fps, paperColor};
    if (Object.keys(values).some((name) => values[name] !== project[name])) {
      editor.edit('scene settings', (scene) => ({
        project: {...scene.project, ...values},
      }));
    }
    onClose();
  }

  const {getFieldProps, submitForm, isDirty} = useForm(
    fields,
    project,
    saveSettings,
  );

  return (
    <Dialog
      title="Scene"
      isDirty={isDirty}
      onClose={onClose}
      actions={[{label: 'Save', onPress: submitForm}]}>
      <Field label="Name" {...getFieldProps('name')} />
      <Field
        label="Length"
        unit="frames"
        inputMode="numeric"
        {...getFieldProps('frameCount')}
      />
      <FrameRateChoice value={fps} onChange={setFps} />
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
