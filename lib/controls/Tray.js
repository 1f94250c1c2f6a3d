import {View} from 'react-native';

import {colors, floating, row} from './theme';

const styles = {
  tray: {...floating, ...row},
  upright: {flexDirection: 'column'},
  rule: {width: 1, height: 24, margin: 2, backgroundColor: colors.rule},
  ruleAcross: {width: 28, height: 1},
};

export function Rule({across}) {
  return <View style={[styles.rule, across && styles.ruleAcross]} />;
}

export default function Tray({upright, style, ...props}) {
  return (
    <View style={[styles.tray, upright && styles.upright, style]} {...props} />
  );
}
