import {NOWHERE, unite} from '../ink/bounds';
import {clippedTo, fadedTo, hasPixels} from './canvas';
import createPlate from './plate';
import createWetLayer from './wet-layer';

// The camera stand: it photographs piles of cels onto a surface, from one view.
//
// A pile is {cels, opacity, wetInk}, bottom pile first. Each has a plate of its
// own, so the caller piles apart what changes apart, and only pixels that
// changed are made again. `paintGround(canvas)` paints what lies under them all.
export default function createStand({surface, paintGround, ...rig}) {
  const size = {width: surface.width(), height: surface.height()};
  const canvas = surface.getCanvas();
  const plates = [];
  const wetLayer = createWetLayer({...rig, size});
  let spoiled = [0, 0, size.width, size.height];

  function compose(piles, area) {
    paintGround(canvas);
    piles.forEach(({opacity = 1, wetInk}, index) =>
      fadedTo(canvas, opacity, () => {
        plates[index].layOn(canvas, area);
        if (wetInk) wetLayer.layOn(canvas, area);
      }),
    );
  }

  const inked = () =>
    plates.map((plate) => plate.inked()).reduce(unite, NOWHERE);

  let opacities = [];

  return {
    inked,

    // Marks pixels of the surface that something else has drawn over.
    spoil(area) {
      spoiled = unite(spoiled, area);
    },

    // Takes the same number of piles each time. Returns the pixels that changed.
    shoot(piles) {
      const damage = piles
        .map(({cels, opacity}, index) => {
          plates[index] ??= createPlate({...rig, size});
          const changed = plates[index].show(cels);
          return opacity === opacities[index]
            ? changed
            : unite(changed, plates[index].inked());
        })
        .concat([
          wetLayer.show(piles.find(({wetInk}) => wetInk)?.wetInk),
          spoiled,
        ])
        .filter(hasPixels)
        .reduce(unite, NOWHERE);
      opacities = piles.map(({opacity}) => opacity);
      spoiled = NOWHERE;
      if (hasPixels(damage))
        clippedTo(canvas, damage, () => compose(piles, damage));
      return damage;
    },

    dispose() {
      [...plates, wetLayer].forEach((layer) => layer.dispose());
    },
  };
}
