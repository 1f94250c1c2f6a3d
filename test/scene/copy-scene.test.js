import copyScene from '../../lib/scene/copy-scene';
import {columnText, sceneWith} from '../support/scenes';

const COLUMNS = ['1* 1 2 . 1', '. 3 3'];
const SCENE = sceneWith(...COLUMNS);

test('a copy has the same exposures', () => {
  const {copy} = copyScene(SCENE, 'Copy');
  expect([columnText(copy, 0), columnText(copy, 1)]).toEqual(COLUMNS);
});

test('a copy refers to no id of the original', () => {
  const {project, levels, drawings} = SCENE;
  const originalIds = [project.id, ...Object.keys({...levels, ...drawings})];
  const serialized = JSON.stringify(copyScene(SCENE, 'Copy').copy);
  expect(originalIds.filter((id) => serialized.includes(id))).toEqual([]);
});
