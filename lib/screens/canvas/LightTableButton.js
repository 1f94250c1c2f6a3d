import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';

import {Button, Popover, Rule, useAnchor} from '../../controls';
import {useSetting} from '../session';
import GhostOptions from '../settings/GhostOptions';

export default function LightTableButton({isCompact}) {
  const {value: isOn, onChange} = useSetting('lightTable');
  const {ref, anchor, open, close} = useAnchor();
  return (
    <>
      <Button
        ref={ref}
        label="Light table"
        icon={Lightbulb}
        isOn={isOn}
        onPress={() => onChange(!isOn)}
        onLongPress={open}
      />
      {!isCompact && (
        <Button label="Light table options" icon={Sliders} onPress={open} />
      )}
      {!isCompact && <Rule />}
      {anchor && (
        <Popover
          label="Light table options"
          anchor={anchor}
          width={332}
          onClose={close}>
          <GhostOptions />
        </Popover>
      )}
    </>
  );
}
