/** The view fills its parent and scrolls. It runs no script and follows no link. */
export interface HtmlViewProps {
  html: string;
  /** The accessibility label. */
  title: string;
}
