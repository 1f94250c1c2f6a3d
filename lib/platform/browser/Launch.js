import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {useEffect, useState} from 'react';

// Skia's modules read CanvasKit as they are imported, so it must be loaded before the app.
async function start(load) {
  const wasm = new URL(
    'canvaskit-wasm/bin/full/canvaskit.wasm',
    import.meta.url,
  );
  await LoadSkiaWeb({locateFile: () => String(wasm)});
  const [{default: App}, {default: services}] = await load();
  return <App services={services} />;
}

// A right click is the mouse's long press, except in a field.
function keepMenuShut(event) {
  if (!event.target.matches('input')) event.preventDefault();
}

// Shows the mark until `load` has imported the app and its services.
export default function Launch({load}) {
  const [content, setContent] = useState(
    <div className="launch" role="img" aria-label="Threepeg is starting" />,
  );

  useEffect(() => {
    start(load).then(setContent, (error) =>
      setContent(
        <div className="launch" role="alert">
          <p>Threepeg could not start. {error.message}</p>
        </div>,
      ),
    );
  }, [load]);

  return <main onContextMenuCapture={keepMenuShut}>{content}</main>;
}
