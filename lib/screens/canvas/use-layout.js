import {useWindowDimensions} from 'react-native';

import {useSetting} from '../session';

export default function useLayout() {
  const {width, height} = useWindowDimensions();
  const isLeftHanded = useSetting('leftHanded').value;
  return {
    isPhone: width < 700 || height < 500,
    isNarrow: width < 400,
    isUpright: height > width,
    // From the free hand to the pen hand.
    across: {flexDirection: isLeftHanded ? 'row-reverse' : 'row'},
  };
}
