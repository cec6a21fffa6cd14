import { expect } from '@jest/globals';
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const SCREEN_HEIGHT = 844;
const ROW_HEIGHT = 44;

/** By default every view measures a full screen, so a list that is scrolled to its end would hold only its last row. */
export function measureListRowsAsSingleLines() {
  nativeMethods.measure.mockImplementation(function (callback) {
    const isListRow = StyleSheet.flatten(this.props?.style)?.position === 'absolute';
    callback(0, 0, 390, isListRow ? ROW_HEIGHT : SCREEN_HEIGHT, 0, 0);
  });
}

/** The message list ignores touches until its initial scroll has settled. */
export async function waitUntilTouchable(element) {
  await waitFor(() => {
    for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
      expect(ancestor.props.pointerEvents).not.toBe('none');
    }
  });
}
