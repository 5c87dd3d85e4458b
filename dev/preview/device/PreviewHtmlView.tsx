import type {CSSProperties} from 'react';
import type {HtmlViewProps} from '../../../src/services/device/HtmlView';

export function PreviewHtmlView({html, title}: HtmlViewProps) {
  return <iframe title={title} srcDoc={html} sandbox="" style={frameStyle} />;
}

const frameStyle: CSSProperties = {flex: 1, width: '100%', border: 0, background: 'white'};
