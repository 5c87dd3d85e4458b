import {WebView} from 'react-native-webview';
import type {HtmlViewProps} from '../HtmlView';

// WebView opens a URL outside this list in the browser, without asking the request handler.
const ALL_ORIGINS = ['*'];

function isInlineDocument({url}: {url: string}): boolean {
  return url === 'about:blank';
}

export function PhoneHtmlView({html, title}: HtmlViewProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{html}}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
    />
  );
}
