import {decodePng, decodeZip, getPixel} from '../support/decoders';
import {
  createLineScene,
  createMarkerScene,
  exportToBuffer,
  LINE_CENTER,
  readMarkers,
  setLevelFields,
} from '../support/exports';

const exportEntries = async (scene, options) =>
  decodeZip(await exportToBuffer(scene, {format: 'levels_zip', ...options}));

const parseSheet = (entries) =>
  JSON.parse(String(entries['Test.xdts']).split('\n')[1]);

const createChange = (frame, value, fields) => ({
  frame,
  data: [{id: 0, values: [value], ...fields}],
});

const createClashingScene = () =>
  ['a.b', 'A/B', 'a_b'].reduce(
    (scene, name, index) => setLevelFields(scene, index, {name}),
    createMarkerScene('1', '1', '1'),
  );

test('each exposed drawing has one PNG, named by its number', async () => {
  const scene = createMarkerScene('3 7 3 9', '1 1 1 1');
  expect(Object.keys(await exportEntries(scene, {toFrame: 3}))).toEqual([
    'Test.xdts',
    'A/A_0003.png',
    'A/A_0007.png',
    'B/B_0001.png',
  ]);
});

test('a PNG holds only its own drawing', async () => {
  const entries = await exportEntries(createMarkerScene('5 5 5 5', '1 2 3 4'));
  const images = Object.values(entries).slice(1).map(decodePng);
  expect([readMarkers(images, 0), readMarkers(images, 1)]).toEqual([
    '5 . . . .',
    '. 1 2 3 4',
  ]);
});

test('the background is transparent whatever the option', async () => {
  const entries = await exportEntries(createLineScene(), {transparent: false});
  expect(getPixel(decodePng(entries['A/A_0001.png']), 0, 0)[3]).toBe(0);
});

test('level opacity is not applied', async () => {
  const scene = setLevelFields(createLineScene(), 0, {opacity: 0.4});
  const image = decodePng((await exportEntries(scene))['A/A_0001.png']);
  expect(getPixel(image, ...LINE_CENTER)[3]).toBe(255);
});

test('the sheet starts with the XDTS signature', async () => {
  const entries = await exportEntries(createMarkerScene('.'));
  expect(String(entries['Test.xdts'])).toMatch(
    /^exchangeDigitalTimeSheet Save Data\n/,
  );
});

test('the sheet lists each change of a column', async () => {
  const entries = await exportEntries(createMarkerScene('1* 1 2 2 . .'));
  const frames = [
    createChange(0, '1', {options: ['OPTION_KEYFRAME']}),
    createChange(2, '2'),
    createChange(4, 'SYMBOL_NULL_CELL'),
  ];
  expect(parseSheet(entries)).toEqual({
    version: 5,
    subversion: 'p1',
    header: {cut: '1', scene: '1'},
    timeTables: [
      {
        name: 'Test',
        duration: 6,
        timeTableHeaders: [{fieldId: 0, names: ['A']}],
        fields: [{fieldId: 0, tracks: [{trackNo: 0, frames}]}],
      },
    ],
  });
});

test('the sheet counts frames from the start of the range', async () => {
  const scene = createMarkerScene('1 . . 2 2');
  const {timeTables} = parseSheet(await exportEntries(scene, {fromFrame: 3}));
  expect(timeTables[0].fields[0].tracks[0].frames).toEqual([
    createChange(0, 'SYMBOL_NULL_CELL'),
    createChange(1, '2'),
  ]);
});

test('level names are made safe and unique ignoring case', async () => {
  const {timeTables} = parseSheet(await exportEntries(createClashingScene()));
  expect(timeTables[0].timeTableHeaders[0].names).toEqual([
    'a_b',
    'A_B-2',
    'a_b-3',
  ]);
});

test('directories have the level names of the sheet', async () => {
  const entries = await exportEntries(createClashingScene());
  const [{names}] = parseSheet(entries).timeTables[0].timeTableHeaders;
  expect(Object.keys(entries).slice(1)).toEqual(
    names.map((name) => `${name}/${name}_0001.png`),
  );
});
