import { act, render, screen } from '@testing-library/react-native';
import { Component } from 'react';
import type { WebView, WebViewProps } from 'react-native-webview';

import { createWebContent } from './webContent';

/** Runs injected scripts against a stand-in `window`, and records the messages they dispatch. */
class FakeWebView extends Component<WebViewProps> {
  messages: string[] = [];

  injectJavaScript(script: string) {
    const dispatchEvent = (event: { data: string }) =>
      this.messages.push(event.data);
    function MessageEvent(_type: string, init: object) {
      return init;
    }
    // eslint-disable-next-line no-new-func -- stands in for the WebView's script evaluation
    new Function('window', 'MessageEvent', script)(
      { dispatchEvent },
      MessageEvent,
    );
  }

  render() {
    return null;
  }
}

const WebContent = createWebContent(FakeWebView as unknown as typeof WebView);

const createElement = (message: string) => (
  <WebContent html="<p></p>" baseUrl="https://example.com" message={message} />
);
const getWebView = () => screen.UNSAFE_getByType(FakeWebView).instance;
const finishLoading = () => act(() => getWebView().props.onLoadEnd());

test('only the latest message is delivered once the page has loaded', () => {
  render(createElement('first'));
  screen.rerender(createElement('second'));

  finishLoading();

  expect(getWebView().messages).toEqual(['second']);
});

test('a changed message is delivered to the loaded page', () => {
  render(createElement('first'));
  finishLoading();

  screen.rerender(createElement('second'));

  expect(getWebView().messages).toEqual(['first', 'second']);
});

test('quotes and line breaks in a message arrive as text', () => {
  const message = `O'Brien "Sr." \\ \n </script>`;
  render(createElement(message));

  finishLoading();

  expect(getWebView().messages).toEqual([message]);
});

test('a terminated page is replaced, and gets the message again', () => {
  render(createElement('first'));
  finishLoading();

  act(() => getWebView().props.onRenderProcessGone());
  finishLoading();

  expect(getWebView().messages).toEqual(['first']);
});
