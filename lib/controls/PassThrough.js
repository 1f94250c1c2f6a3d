import {StyleSheet, View} from 'react-native';

// On the web, box-none works only from a style sheet.
const styles = StyleSheet.create({view: {pointerEvents: 'box-none'}});

// Lays out controls, and lets touches between them reach what lies behind.
export default function PassThrough({style, ...props}) {
  return <View style={[styles.view, style]} {...props} />;
}
