import {Button, Label, Rule} from '../../controls';
import {useEditorState} from '../session';

const styles = {name: {maxWidth: 280}};

export default function SceneName({onPress}) {
  const name = useEditorState(({scene}) => scene.project.name);
  return (
    <>
      <Rule />
      <Button label="Scene settings" onPress={onPress}>
        <Label as="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Label>
      </Button>
    </>
  );
}
