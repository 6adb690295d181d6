import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from './Text';

/** Fits a long German word at a font scale of 1. */
const MIN_WIDTH = 110;

/** Fills a wrapping row, and pushes its sibling to the next line before it gets too narrow. */
export function FlexibleText({ style, ...textProps }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Text
      style={[styles.text, { flexBasis: MIN_WIDTH * fontScale }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, maxWidth: '100%' },
});
