import {format} from 'node:util';

// Hermes lacks these, so bundled libraries must take their fallback paths.
delete global.crypto;
delete global.structuredClone;
delete global.TextDecoder;

jest.useFakeTimers();

// The preset replaces AppState with a stub that ignores native events.
jest.unmock('react-native/Libraries/AppState/AppState');

let logMessages;

beforeEach(() => {
  logMessages = [];
  const recordMessage = (...args) => logMessages.push(format(...args));
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

// A debug build shows each of these in LogBox.
afterEach(() => expect(logMessages).toEqual([]));
