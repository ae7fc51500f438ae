import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A web view with no page. A test plays the page's part through the props of "Web page". */
export function aWebView() {
  const handle = { goBack: jest.fn(), reload: jest.fn() };

  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View aria-label="Web page" {...props} />;
  }

  return Object.assign(WebView, handle);
}
