import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

/** Loads the preview again in a phone-sized iframe, so that the app measures a phone's window in a desktop browser. */
export function PhoneFrame(): ReactNode {
  return (
    <View style={styles.page}>
      <iframe
        title="App preview"
        src={window.location.href}
        style={{ width: PHONE_WIDTH, height: PHONE_HEIGHT, maxHeight: '96vh', border: 0, borderRadius: 32 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#55565A' },
});
