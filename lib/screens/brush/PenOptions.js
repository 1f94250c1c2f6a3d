import {View} from 'react-native';

import Palette from '../color';
import {useSetting} from '../session';
import CurveChoice from '../settings/CurveChoice';
import SettingSlider from '../settings/SettingSlider';
import SampleLine from './SampleLine';

const styles = {palette: {marginTop: 8, marginBottom: 4}};

export default function PenOptions() {
  const penColor = useSetting('penColor');
  const latestColors = useSetting('latestColors').value;
  return (
    <>
      <SampleLine />
      <SettingSlider label="Size" name="penSize" unit="tenths" />
      <SettingSlider label="Opacity" name="penOpacity" unit="percent" />
      <SettingSlider label="Smoothing" name="smoothing" unit="percent" />
      <CurveChoice />
      <View style={styles.palette}>
        <Palette label="Ink colour" colors={latestColors} {...penColor} />
      </View>
    </>
  );
}
