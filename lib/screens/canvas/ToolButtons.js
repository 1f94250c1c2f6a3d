import Eraser from 'lucide-react-native/icons/eraser';
import Lasso from 'lucide-react-native/icons/lasso';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo from 'lucide-react-native/icons/redo-2';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo from 'lucide-react-native/icons/undo-2';

import {Button} from '../../controls';
import {useEditor, useEditorState} from '../session';

const TOOLS = [
  {tool: 'pen', label: 'Pen', icon: Pencil},
  {tool: 'gum', label: 'Gum eraser', icon: Eraser},
  {tool: 'hardEraser', label: 'Hard eraser', icon: Scissors},
  {tool: 'peg', label: 'Peg', icon: Lasso},
];

export function ToolButtons() {
  const {pickTool} = useEditor();
  const inHand = useEditorState(({tool}) => tool);
  return TOOLS.map(({tool, label, icon}) => (
    <Button
      key={tool}
      label={label}
      icon={icon}
      isOn={tool === inHand}
      tone={tool === inHand ? 'primary' : 'plain'}
      onPress={() => pickTool(tool)}
    />
  ));
}

export function HistoryButtons() {
  const {undo, redo} = useEditor();
  const [canUndo, canRedo] = useEditorState((state) => [
    state.canUndo,
    state.canRedo,
  ]);
  return (
    <>
      <Button label="Undo" icon={Undo} disabled={!canUndo} onPress={undo} />
      <Button label="Redo" icon={Redo} disabled={!canRedo} onPress={redo} />
    </>
  );
}
