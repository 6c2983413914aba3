import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { WebView as WebViewClass } from 'react-native-webview';

import type { WebContentProps } from '../deviceServices';

const ANY_ORIGIN = ['*'];

/** WebView's own postMessage dispatches on `document` on Android, and on `window` on iOS. */
const createMessageScript = (message: string) =>
  `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({
    data: message,
  })})); true;`;

export const createWebContent = (WebView: typeof WebViewClass) =>
  function WebContent({ html, baseUrl, message, style }: WebContentProps) {
    const webViewRef = useRef<WebViewClass>(null);
    const [loadCount, setLoadCount] = useState(0);
    // The system ends a WebView's process when memory is short, which leaves it blank.
    const [restartCount, setRestartCount] = useState(0);
    const restartWebView = () => setRestartCount(count => count + 1);

    useEffect(() => {
      if (loadCount > 0) {
        webViewRef.current?.injectJavaScript(createMessageScript(message));
      }
    }, [message, loadCount]);

    return (
      <WebView
        key={restartCount}
        ref={webViewRef}
        source={{ html, baseUrl }}
        originWhitelist={ANY_ORIGIN}
        onLoadEnd={() => setLoadCount(count => count + 1)}
        onContentProcessDidTerminate={restartWebView}
        onRenderProcessGone={restartWebView}
        scrollEnabled={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        textZoom={100}
        containerStyle={style}
        style={styles.webView}
      />
    );
  };

const styles = StyleSheet.create({
  // The default, white, would flash in the dark theme.
  webView: { backgroundColor: 'transparent' },
});
