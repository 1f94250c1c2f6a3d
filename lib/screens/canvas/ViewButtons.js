import Mirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Scan from 'lucide-react-native/icons/scan';
import {useStore} from 'zustand';

import {Button, Label, Tray} from '../../controls';
import {scaleOf} from '../../ink/placement';
import {isMirrored} from '../../tools/paper-view';
import {useEditor} from '../session';

// A part of its own, so that a pinch renders only this text.
function Zoom() {
  const percent = useStore(useEditor().disc.store, ({view}) =>
    Math.round(scaleOf(view) * 100),
  );
  return <Label as="number">{percent}%</Label>;
}

export default function ViewButtons({hidesWhenFitted}) {
  const {store, mirror, fitPaper} = useEditor().disc;
  const isHidden = useStore(
    store,
    ({view, fit}) => !view || (hidesWhenFitted && view === fit),
  );
  const isOn = useStore(store, ({view}) => view && isMirrored(view));
  if (isHidden) return null;
  return (
    <Tray>
      <Button label="Mirror" icon={Mirror} isOn={isOn} onPress={mirror} />
      <Button label="Fit paper" icon={Scan} onPress={fitPaper}>
        <Zoom />
      </Button>
    </Tray>
  );
}
