import {memo, useMemo} from 'react';
import {View} from 'react-native';

import {levelsInOrder} from '../../scene/queries';
import {useEditor, useEditorState} from '../session';
import Body from './Body';
import Header from './Header';
import SheetMenu from './menus';
import {SheetContext} from './sheet-context';
import createSheetController from './sheet-controller';

const styles = {sheet: {flex: 1}};

function XSheet({hasPalmRejection}) {
  const editor = useEditor();
  const controller = useMemo(() => createSheetController(editor), [editor]);
  const sheet = useMemo(
    () => ({...controller, hasPalmRejection}),
    [controller, hasPalmRejection],
  );
  const levelsById = useEditorState(({scene}) => scene.levels);
  const levels = useMemo(
    () => levelsInOrder({levels: levelsById}),
    [levelsById],
  );

  return (
    <SheetContext value={sheet}>
      <View ref={sheet.rootRef} collapsable={false} style={styles.sheet}>
        <Header levels={levels} />
        <Body levels={levels} />
      </View>
      <SheetMenu />
    </SheetContext>
  );
}

export default memo(XSheet);
