import { Component } from 'react';
import i18n from '../../locales/i18n';
import EmptyState from './EmptyState';

// React has no hook for catching a render error.
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={i18n.t('errors:crash.title')}
        message={i18n.t('errors:crash.message')}
        action={{
          label: i18n.t('actions.retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}

export default ErrorBoundary;
