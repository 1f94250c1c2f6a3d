import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import Canvas from '../canvas';
import Export from '../export';
import Library from '../library';
import {EditorContext, useSession} from '../session';
import Settings from '../settings';
import ErrorFallback from './ErrorFallback';
import SaveBanner from './SaveBanner';
import usePersistence from './use-persistence';

export default function Screens() {
  const {library} = useSession();
  const [{screen, editor}, setRoute] = useState({screen: 'library'});

  usePersistence(library);

  function showLibrary() {
    editor?.putAway();
    library.refresh();
    setRoute({screen: 'library'});
  }

  return (
    <EditorContext value={editor}>
      <SaveBanner />
      <ErrorBoundary FallbackComponent={ErrorFallback} onReset={showLibrary}>
        {screen === 'library' && (
          <Library
            onOpen={(openedEditor) =>
              setRoute({screen: 'canvas', editor: openedEditor})
            }
            onSettings={() => setRoute({screen: 'settings'})}
          />
        )}
        {screen === 'settings' && <Settings onBack={showLibrary} />}
        {screen === 'canvas' && (
          <Canvas
            onBack={showLibrary}
            onExport={() => setRoute({screen: 'export', editor})}
          />
        )}
        {screen === 'export' && (
          <Export onBack={() => setRoute({screen: 'canvas', editor})} />
        )}
      </ErrorBoundary>
    </EditorContext>
  );
}
