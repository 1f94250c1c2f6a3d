import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {KeyboardAvoidingView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Button from './Button';
import Label from './Label';
import Mark from './Mark';
import {floating, row, TARGET} from './theme';

const styles = {
  page: {flex: 1},
  header: {...row, gap: 8, paddingVertical: 16},
  title: {flex: 1, marginLeft: 4},
};

// The padding that keeps a page's scrolling content clear of the screen's edges.
export function usePagePadding() {
  const {width} = useWindowDimensions();
  const {left, right, bottom} = useSafeAreaInsets();
  const gutter = width < 600 ? 16 : 32;
  return {
    paddingTop: gutter / 4,
    paddingLeft: left + gutter,
    paddingRight: right + gutter,
    paddingBottom: bottom + gutter,
  };
}

// A screen with a title, led by the way back or else by the app's mark.
export default function Page({title, onBack, actions, children}) {
  const {top} = useSafeAreaInsets();
  const {paddingTop, paddingLeft, paddingRight} = usePagePadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {paddingTop: top + paddingTop}]}>
      <View style={[styles.header, {paddingLeft, paddingRight}]}>
        {onBack ? (
          <Button
            label="Back"
            icon={ChevronLeft}
            onPress={onBack}
            style={floating}
          />
        ) : (
          <Mark size={TARGET} />
        )}
        <Label
          as="title"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Label>
        {actions}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}
