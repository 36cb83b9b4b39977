import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, NativeModules } from 'react-native';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { BrowserView } from '../BrowserView';

jest.mock('react-native-webview', () => {
  jest.requireActual('react-native').NativeModules.RNCWebViewModule = {
    shouldStartLoadWithLockIdentifier: jest.fn(),
  };
  return jest.requireActual('react-native-webview');
});

function renderBrowserView() {
  const callbacks = { onLoadEnd: jest.fn(), onLoadError: jest.fn(), onDraftChange: jest.fn() };
  render(
    <BrowserView
      url="https://example.com"
      isUrlAllowed={(url) => url.startsWith('https:')}
      {...callbacks}
    />,
  );
  return callbacks;
}

function emitNativeEvent(handlerName, nativeEvent = {}) {
  let isDefaultPrevented = false;
  const event = {
    nativeEvent,
    persist: jest.fn(),
    preventDefault: () => (isDefaultPrevented = true),
    isDefaultPrevented: () => isDefaultPrevented,
  };
  act(() => screen.UNSAFE_getByType('RNCWebView').props[handlerName](event));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['https://example.com/next', true],
  ['http://example.com/next', false],
  ['tel:123', false],
])('answers a navigation to %s with %s', (url, expected) => {
  renderBrowserView();

  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 5 });

  expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
    expected,
    5,
  );
});

it.each([
  ['https://example.com/"new', ['location.assign("https://example.com/\\"new"); true;']],
  ['tel:123', []],
])(
  'loads a new window for %s in the same view only if it is allowed',
  (targetUrl, expectedScripts) => {
    const injectJavaScript = jest.spyOn(Commands, 'injectJavaScript').mockImplementation();
    renderBrowserView();

    emitNativeEvent('onOpenWindow', { targetUrl });

    expect(injectJavaScript.mock.calls.map(([, script]) => script)).toEqual(expectedScripts);
  },
);

it.each([
  { canGoBack: true, expectedCallCount: 1 },
  { canGoBack: false, expectedCallCount: 0 },
])('goes back a page on Back only if canGoBack: $canGoBack', ({ canGoBack, expectedCallCount }) => {
  const goBack = jest.spyOn(Commands, 'goBack').mockImplementation();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderBrowserView();
  emitNativeEvent('onLoadingFinish', { canGoBack });

  addListener.mock.calls.forEach(([, listener]) => listener());

  expect(goBack).toHaveBeenCalledTimes(expectedCallCount);
});

it('reports a finished load', () => {
  const { onLoadEnd } = renderBrowserView();

  emitNativeEvent('onLoadingFinish');

  expect(onLoadEnd).toHaveBeenCalledTimes(1);
});

it.each(['onLoadingError', 'onContentProcessDidTerminate'])(
  'reports %s as an error only',
  (handlerName) => {
    const { onLoadEnd, onLoadError } = renderBrowserView();

    emitNativeEvent(handlerName);

    expect(onLoadError).toHaveBeenCalledTimes(1);
    expect(onLoadEnd).not.toHaveBeenCalled();
  },
);

it("hides the library's error page", () => {
  renderBrowserView();

  emitNativeEvent('onLoadingError', { code: -1009 });

  expect(screen.queryByText('Error loading page')).toBeNull();
});

it.each([true, false])('reports the page’s message that hasDraft is %s', (hasDraft) => {
  const { onDraftChange } = renderBrowserView();

  emitNativeEvent('onMessage', { data: String(hasDraft) });

  expect(onDraftChange).toHaveBeenCalledWith(hasDraft);
});
