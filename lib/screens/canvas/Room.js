import {useRef} from 'react';

import {PassThrough} from '../../controls';
import {cover, INSET} from '../../controls/theme';
import {useEditor} from '../session';
import Caption from './Caption';
import Notice from './Notice';
import PegBar from './PegBar';
import useLayout from './use-layout';
import ViewButtons from './ViewButtons';

const styles = {
  room: {flex: 1},
  side: {...cover, alignItems: 'center'},
  top: {alignItems: 'center', gap: INSET},
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    gap: INSET,
  },
  // As wide as ViewButtons, so that the caption is centred under the paper.
  spacer: {width: 128},
  caption: {flex: 1},
};

// The space that the controls leave free. The paper is fitted to it.
export default function Room({deskRef}) {
  const editor = useEditor();
  const {isPhone, isUpright, across} = useLayout();
  const isPegBarVertical = isPhone && !isUpright;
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
      {isPegBarVertical && (
        <PassThrough style={[styles.side, across]}>
          <PegBar isCompact isVertical />
        </PassThrough>
      )}
      <PassThrough style={styles.top}>
        {!isPegBarVertical && <PegBar isCompact={isPhone} />}
        <Notice />
      </PassThrough>
      <PassThrough style={[styles.footer, across]}>
        {!isPhone && <PassThrough style={styles.spacer} />}
        <PassThrough style={styles.caption}>
          <Caption />
        </PassThrough>
        <ViewButtons hidesWhenFitted={isPhone} />
      </PassThrough>
    </PassThrough>
  );
}
