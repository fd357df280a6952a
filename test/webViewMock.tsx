import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Records what the app sends to any WebView. */
export const webViewHandle = {
  postMessage: jest.fn(),
  injectJavaScript: jest.fn(),
  requestFocus: jest.fn(),
};

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewHandle);
  return <View {...props} style={undefined} />;
}
