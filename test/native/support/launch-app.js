import {name as appName} from '../../../app.json';
import createNativeModules from './native-modules';
import {installSkia, rasterizePicture} from './skia';
import createSqliteModule from './sqlite-module';

// There is no layout engine, so every view measures as the whole window.
export const WINDOW = {width: 390, height: 844, scale: 1.5, fontScale: 1};
const FRAME = {x: 0, y: 0, width: WINDOW.width, height: WINDOW.height};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const FRAME_INTERVAL_MS = 16;

// A browser shows such text, but Fabric cannot.
const hasUnwrappedText = ({type, children}) =>
  type !== 'Text' && children.some((child) => typeof child === 'string');

// Discards the previous process without unmounting it, as the system does.
function startProcess(device) {
  jest.clearAllTimers();
  jest.resetModules();

  const reactNative = jest.requireActual('react-native');
  const {Dimensions, NativeModules, Platform} = reactNative;
  Object.assign(NativeModules, createNativeModules(device, Platform.OS));
  Dimensions.set({window: WINDOW});

  const hybridObjects = {
    NitroSQLite: createSqliteModule(device.database),
    NitroSQLiteOnLoad: {init() {}},
  };
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {createHybridObject: (name) => hybridObjects[name]},
  }));

  const {x, y, width, height} = FRAME;
  Object.assign(reactNative.View.prototype, {
    measureInWindow: (callback) => callback(x, y, width, height),
    measureLayout: (ancestor, callback) => callback(x, y, width, height),
  });

  return reactNative;
}

// Mounts the component that index.js registers, in a new process on `device`.
export async function launchApp(device) {
  const {AppRegistry, DeviceEventEmitter, Modal} = startProcess(device);
  const pictures = installSkia();
  const setGestureState = jest.fn();
  Object.assign(global, {_setGestureStateAsync: setGestureState});

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const Root = new Map(registerComponent.mock.calls).get(appName)();
  const {act, fireEvent, render} = jest.requireActual(
    '@testing-library/react-native/pure',
  );
  const screen = render(jest.requireActual('react').createElement(Root));
  const measuredViews = new WeakSet();

  const findViews = (predicate) =>
    screen.UNSAFE_root.findAll(
      (node) => typeof node.type === 'string' && predicate(node),
    );

  const advanceTime = (duration) =>
    act(() => jest.advanceTimersByTimeAsync(duration));

  // Runs display frames until no new view waits for its layout.
  async function renderFrames() {
    await advanceTime(FRAME_INTERVAL_MS);
    expect(findViews(hasUnwrappedText)).toHaveLength(0);
    const views = findViews(
      ({props}) => props.onLayout || props.onInsetsChange,
    ).filter((view) => !measuredViews.has(view));
    if (views.length === 0) return;
    await act(async () => {
      for (const view of views) {
        measuredViews.add(view);
        view.props.onLayout?.({nativeEvent: {layout: FRAME}, persist() {}});
        view.props.onInsetsChange?.({
          nativeEvent: {frame: FRAME, insets: INSETS},
        });
      }
    });
    await renderFrames();
  }

  async function dispatchEvent(callback) {
    await act(async () => {
      callback();
    });
    await renderFrames();
  }

  const listModals = () => screen.UNSAFE_queryAllByType(Modal);

  await renderFrames();

  return {
    device,
    screen,
    setGestureState,
    advanceTime,
    dispatchEvent,
    findViews,
    listModals,

    pressControl: (name, role = 'button') =>
      dispatchEvent(() => fireEvent.press(screen.getByRole(role, {name}))),

    typeText: (label, text) =>
      dispatchEvent(() => {
        const inputs = screen.getAllByLabelText(label);
        fireEvent.changeText(
          inputs.find(({type}) => type === 'TextInput'),
          text,
        );
      }),

    // Android sends Back to the topmost Modal's window if there is one.
    pressBack: () =>
      dispatchEvent(() => {
        const modal = listModals().at(-1);
        if (modal) modal.props.onRequestClose();
        else DeviceEventEmitter.emit('hardwareBackPress');
      }),

    setAppState: (state) =>
      dispatchEvent(() =>
        DeviceEventEmitter.emit('appStateDidChange', {app_state: state}),
      ),

    // Returns the image of the Skia view at `index` in tree order.
    readSkiaView(index = 0) {
      const {props} = findViews(({type}) => type === 'SkiaPictureView')[index];
      return rasterizePicture(pictures.get(props.nativeID), props.style);
    },
  };
}
