export interface StatusBar {
  setStyle(style: 'light-content' | 'dark-content'): void;
}
