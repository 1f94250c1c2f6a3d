import fc from 'fast-check';
import {applyToPoint, compose, translate} from 'transformation-matrix';

import {scaleAbout, turnAbout} from '../../lib/ink/placement';
import {celsOnFrame} from '../../lib/paint/cels';
import {addStroke} from '../../lib/scene/inking';
import {
  repeg,
  returnAll,
  shiftDrawing,
  takeStrokesOffPeg,
} from '../../lib/scene/pegging';
import placeBetween, {canPlaceBetween} from '../../lib/scene/place-between';
import {drawingIn} from '../../lib/scene/queries';
import {pegMatrixOf} from '../../lib/scene/registration';
import {assertProperty, createDecimalArbitrary} from '../support/arbitraries';
import {countDifferences, renderCels} from '../support/bitmaps';
import {createCirclePath} from '../support/samples';
import {
  cellAt,
  columnText,
  edited,
  lineThrough,
  sceneWith,
} from '../support/scenes';

const CENTRE = {x: 100, y: 100};

const drawPath = (scene, frame, path) =>
  edited(scene, addStroke, cellAt(scene, frame), lineThrough(path));

const getDrawing = (scene, frame) => drawingIn(scene, cellAt(scene, frame));

describe('repeg', () => {
  const matrixArbitrary = fc
    .record({
      x: createDecimalArbitrary(-15, 15),
      y: createDecimalArbitrary(-15, 15),
      angle: createDecimalArbitrary(-3, 3),
      factor: createDecimalArbitrary(0.75, 1.25),
    })
    .map(({x, y, angle, factor}) =>
      compose(
        translate(x, y),
        turnAbout(CENTRE, angle),
        scaleAbout(CENTRE, factor),
      ),
    );
  const initialScene = [30, 50].reduce(
    (scene, radius) =>
      drawPath(scene, 1, createCirclePath([100, 100], radius, 90)),
    sceneWith('1'),
  );
  const {id} = getDrawing(initialScene, 1);
  const partIds = new Set([initialScene.strokes[id][0].id]);
  const renderScene = (scene) => renderCels(celsOnFrame(scene, 1));

  test('moves a drawing or a part by less than half a pixel', () => {
    const stepsArbitrary = fc.array(
      fc.record({matrix: matrixArbitrary, isPart: fc.boolean()}),
      {minLength: 1, maxLength: 4},
    );
    function checkSteps(steps) {
      let scene = initialScene;
      for (const {matrix, isPart} of steps) {
        if (isPart) scene = edited(scene, takeStrokesOffPeg, id, partIds);
        scene = edited(scene, shiftDrawing, id, matrix);
        const expected = renderScene(scene);
        scene = edited(scene, repeg, id);
        expect(countDifferences(renderScene(scene), expected, 128)).toBe(0);
      }
    }
    assertProperty([stepsArbitrary], checkSteps, 30);
  });

  test('composes repeated transforms exactly', () => {
    assertProperty([fc.array(matrixArbitrary, {minLength: 1})], (matrices) => {
      let scene = initialScene;
      let expected = {x: 7, y: 900};
      for (const matrix of matrices) {
        scene = edited(edited(scene, shiftDrawing, id, matrix), repeg, id);
        expected = applyToPoint(matrix, expected);
      }
      const pegMatrix = pegMatrixOf(scene.drawings[id]);
      const actual = applyToPoint(pegMatrix, {x: 7, y: 900});
      expect(actual.x).toBeCloseTo(expected.x, 8);
      expect(actual.y).toBeCloseTo(expected.y, 8);
    });
  });
});

describe('placeBetween', () => {
  function createScene(column) {
    const scene = drawPath(sceneWith(column), 1, [[100, 500]]);
    return drawPath(scene, 9, [[900, 500]]);
  }

  const placeOnFrame3 = (scene) =>
    edited(scene, placeBetween, cellAt(scene, 3));

  test('moves both extremes to the position that the timing gives', () => {
    const scene = placeOnFrame3(createScene('1 . . . . . . . 2'));
    expect(getDrawing(scene, 1)).toMatchObject({offX: 200, offY: 0});
    expect(getDrawing(scene, 9)).toMatchObject({offX: -600, offY: 0});
  });

  test('is reverted by returnAll', () => {
    const scene = createScene('1 . . . . . . . 2');
    expect(edited(placeOnFrame3(scene), returnAll)).toEqual(scene);
  });

  test('starts a new drawing on a held cell', () => {
    const scene = placeOnFrame3(createScene('1 1 1 1 1 1 1 1 2'));
    expect(columnText(scene)).toBe('1 1 3 3 3 3 3 3 2');
  });

  test.each([
    [1, false],
    [3, false],
    [5, true],
    [10, false],
  ])('requires ink on both sides: frame %i gives %s', (frame, expected) => {
    const scene = createScene('1 . . . 3 . . . 2');
    expect(canPlaceBetween(scene, cellAt(scene, frame))).toBe(expected);
  });
});
