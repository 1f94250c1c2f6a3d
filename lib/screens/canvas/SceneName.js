import {useState} from 'react';

import {Button, Label, Rule} from '../../controls';
import {useEditorState} from '../session';
import SceneSettings from './SceneSettings';

const styles = {name: {maxWidth: 280}};

export default function SceneName() {
  const name = useEditorState(({scene}) => scene.project.name);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Rule />
      <Button label="Scene settings" onPress={() => setOpen(true)}>
        <Label as="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Label>
      </Button>
      {isOpen && <SceneSettings onClose={() => setOpen(false)} />}
    </>
  );
}
