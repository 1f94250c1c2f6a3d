import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const KEY = 'settings';
const storage = createAsyncStorage('threepeg');

export default {
  get: () => storage.getItem(KEY),
  set: (text) => storage.setItem(KEY, text),
};
