import {BlendMode, Skia} from '@shopify/react-native-skia';

import {NOWHERE, unite} from '../ink/bounds';
import {clippedTo, hasPixels, toRect} from './canvas';
import {createPrints, showSameDrawings} from './prints';
import createStand from './stand';

const isWet = (piles) => piles.some(({wetInk}) => wetInk);

// What the animator looks at: a stand, and prints of what it has shown before.
export default function createLightBox(rig) {
  const {surface, paintGround} = rig;
  const canvas = surface.getCanvas();
  const stand = createStand(rig);
  const prints = createPrints();
  const copying = Skia.Paint();
  copying.setBlendMode(BlendMode.Src);
  let shown = null;

  function keepPrintOfShown() {
    const {piles, print, area} = shown;
    if (print || isWet(piles) || !hasPixels(area)) return;
    prints.keep(shown, () => surface.makeImageSnapshot(toRect(area)));
  }

  function layPrint({image, area}) {
    const damage = hasPixels(shown.area) ? unite(shown.area, area) : area;
    clippedTo(canvas, damage, () => paintGround(canvas));
    canvas.drawImage(image, area[0], area[1], copying);
    stand.spoil(damage);
    return damage;
  }

  function shoot(piles, run) {
    const damage = stand.shoot(piles);
    shown = {piles, run, area: stand.inked()};
    return damage;
  }

  return {
    // A `run` is one playback or one flip. Returns the pixels that changed.
    show(piles, run) {
      const isLeaving = shown && !showSameDrawings(shown.piles, piles);
      if (isLeaving) keepPrintOfShown();
      const mayPrint = (isLeaving || shown?.print) && !isWet(piles);
      const print = mayPrint && prints.find(piles, run);
      if (!print) return shoot(piles, run);
      const damage = print === shown.print ? NOWHERE : layPrint(print);
      shown = {piles, run, print, area: print.area};
      return damage;
    },

    // Brings the plates up to the print on show, so that the pen need not wait for them.
    getReady() {
      if (shown?.print) shoot(shown.piles, shown.run);
    },

    dispose: () => [stand, prints, copying].forEach((part) => part.dispose()),
  };
}
