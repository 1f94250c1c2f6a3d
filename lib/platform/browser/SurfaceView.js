import {useImperativeHandle, useRef} from 'react';
import {toCSS} from 'transformation-matrix';

const styles = {
  canvas: {transformOrigin: '0 0', pointerEvents: 'none', visibility: 'hidden'},
};

export default function SurfaceView({ref, width, height}) {
  const canvasRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      show(surface, [left, top, right, bottom]) {
        const canvas = canvasRef.current;
        if (canvas.width !== surface.width()) canvas.width = surface.width();
        if (canvas.height !== surface.height())
          canvas.height = surface.height();
        const pixels = new ImageData(surface.pixels(), canvas.width);
        canvas
          .getContext('2d', {alpha: false})
          .putImageData(pixels, 0, 0, left, top, right - left, bottom - top);
        Object.assign(canvas.style, {transform: '', visibility: ''});
      },
      setTransform(matrix) {
        canvasRef.current.style.transform = toCSS(matrix);
      },
    }),
    [],
  );

  return <canvas ref={canvasRef} style={{...styles.canvas, width, height}} />;
}
