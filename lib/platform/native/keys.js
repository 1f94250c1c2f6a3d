import {BackHandler} from 'react-native';

// Android's Back is the only key.
export default {
  hasKeyboard: false,

  bind({GoBack}) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        GoBack?.();
        return Boolean(GoBack);
      },
    );
    return () => subscription.remove();
  },
};
