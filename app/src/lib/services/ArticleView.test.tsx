import { fireEvent, render, screen } from '@testing-library/react-native'
import { ArticleView } from './ArticleView'

function renderWebView(props = {}) {
  render(
    <ArticleView
      url="https://haber.example/1"
      onProgress={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  )
  return screen.root
}

test('reports load progress', () => {
  const onProgress = jest.fn()

  fireEvent(renderWebView({ onProgress }), 'loadProgress', { nativeEvent: { progress: 0.4 } })

  expect(onProgress).toHaveBeenCalledWith(0.4)
})

test.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (callbackName) => {
    const onError = jest.fn()

    renderWebView({ onError }).props[callbackName]({ nativeEvent: {} })

    expect(onError).toHaveBeenCalledTimes(1)
  },
)

test.each([
  ['https://haber.example/2', true],
  ['about:blank', true],
  ['intent://haber#Intent;end', false],
  ['itms-apps://apps.example/1', false],
  ['file:///data/app.db', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected)
})
