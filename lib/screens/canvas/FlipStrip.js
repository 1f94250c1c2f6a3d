import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {Button, Choice, Tray} from '../../controls';
import {stepDrawing} from '../../editor/flip';
import {useEditor, useSetting} from '../session';
import FlipTicks from './FlipTicks';

const OPTIONS = [
  {value: 'keys', label: 'Keys'},
  {value: 'all', label: 'All'},
];

const styles = {
  tray: {flexGrow: 1, flexBasis: 246, maxWidth: 400, paddingRight: 4},
};

export default function FlipStrip() {
  const editor = useEditor();
  const flipThrough = useSetting('flipThrough');
  const step = (way) => () => stepDrawing(editor, flipThrough.value, way);
  return (
    <Tray style={styles.tray}>
      <Button label="Flip back" icon={ChevronLeft} onPress={step(-1)} />
      <FlipTicks flipThrough={flipThrough.value} />
      <Button label="Flip forward" icon={ChevronRight} onPress={step(1)} />
      <Choice label="Flip through" options={OPTIONS} {...flipThrough} />
    </Tray>
  );
}
