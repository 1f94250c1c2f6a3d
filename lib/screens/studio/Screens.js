import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import Canvas from '../canvas';
import Export from '../export';
import Library from '../library';
import {EditorContext, useSession} from '../session';
import Settings from '../settings';

export default function Screens() {
  const {library} = useSession();
  const [{screen, editor}, goTo] = useState({screen: 'library'});

  // At once, not by a timer: Android stops timers in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', library.saveAll);
    return () => subscription.remove();
  }, [library]);

  function showLibrary() {
    editor?.putAway();
    library.refresh();
    goTo({screen: 'library'});
  }

  if (screen === 'library') {
    return (
      <Library
        onOpen={(opened) => goTo({screen: 'canvas', editor: opened})}
        onSettings={() => goTo({screen: 'settings'})}
      />
    );
  }
  if (screen === 'settings') return <Settings onBack={showLibrary} />;
  return (
    <EditorContext value={editor}>
      {screen === 'canvas' ? (
        <Canvas
          onBack={showLibrary}
          onExport={() => goTo({screen: 'export', editor})}
        />
      ) : (
        <Export onBack={() => goTo({screen: 'canvas', editor})} />
      )}
    </EditorContext>
  );
}
