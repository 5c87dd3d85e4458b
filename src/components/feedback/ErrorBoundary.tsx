import {Component, type PropsWithChildren, type ReactNode} from 'react';

interface Props extends PropsWithChildren {
  onError: (error: unknown) => void;
  renderFallback: (resetError: () => void) => ReactNode;
}

export class ErrorBoundary extends Component<Props, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({hasError: false}))
      : this.props.children;
  }
}
