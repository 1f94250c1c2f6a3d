import {useRef} from 'react';

import {PassThrough} from '../../controls';
import {INSET} from '../../controls/theme';
import {useEditor} from '../session';
import Caption from './Caption';
import Notice from './Notice';
import PegBar from './PegBar';
import useLayout from './use-layout';
import ViewButtons from './ViewButtons';

const styles = {
  room: {flex: 1, justifyContent: 'space-between'},
  top: {alignItems: 'center', gap: INSET},
  corner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
  },
};

// The space that the controls leave free. The paper is fitted to it.
export default function Room({deskRef}) {
  const editor = useEditor();
  const {isPhone, across} = useLayout();
  const ref = useRef(null);

  const fitPaper = () =>
    ref.current?.measureLayout(deskRef.current, (x, y, width, height) =>
      editor.disc.setRoom(editor.store.getState().scene.project, [
        x,
        y,
        x + width,
        y + height,
      ]),
    );

  return (
    <PassThrough ref={ref} onLayout={fitPaper} style={styles.room}>
      <PassThrough style={styles.top}>
        <PegBar isCompact={isPhone} />
        <Notice />
      </PassThrough>
      <Caption />
      <PassThrough style={[styles.corner, across]}>
        <ViewButtons hidesWhenFitted={isPhone} />
      </PassThrough>
    </PassThrough>
  );
}
