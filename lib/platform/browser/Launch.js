import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {useEffect, useRef, useState} from 'react';

import checkRequirements from './requirements';
import acquireTabLock from './tab-lock';

const TAB_BLOCKED_MESSAGE =
  'Threepeg is open in another tab or window. Close that one, and it carries on here.';

async function startApp(load, onTabBlocked) {
  await checkRequirements();
  const wasmUrl = new URL(
    'canvaskit-wasm/bin/full/canvaskit.wasm',
    import.meta.url,
  );
  // Skia's modules read CanvasKit at import time, so it must load before the app.
  await LoadSkiaWeb({locateFile: () => String(wasmUrl)});
  const [{default: App}, {default: services}] = await load();
  await acquireTabLock(onTabBlocked);
  return <App services={services} />;
}

// Outside text fields, a right click acts as a long press.
function suppressContextMenu(event) {
  if (!event.target.matches('input')) event.preventDefault();
}

function Splash({message}) {
  return message ? (
    <div className="launch">
      <p role="alert">{message}</p>
    </div>
  ) : (
    <div className="launch" role="img" aria-label="Threepeg is starting" />
  );
}

// Shows the splash screen until `load` resolves the [App, services] modules.
export default function Launch({load}) {
  const [app, setApp] = useState(null);
  const [message, setMessage] = useState(null);
  const hasStarted = useRef(false);

  useEffect(() => {
    // Strict Mode runs effects twice, and a second run would block on this tab's own lock.
    if (hasStarted.current) return;
    hasStarted.current = true;
    startApp(load, () => setMessage(TAB_BLOCKED_MESSAGE)).then(
      setApp,
      (error) => setMessage(`Threepeg could not start. ${error.message}`),
    );
  }, [load]);

  return (
    <main onContextMenuCapture={suppressContextMenu}>
      {app ?? <Splash message={message} />}
    </main>
  );
}
