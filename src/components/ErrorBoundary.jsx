import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../utils/errorText.js';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';

export function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.failedTitle')}
      text={error.code ? errorText(error) : t('common.failedText')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  render() {
    const { error } = this.state;
    return error ? (
      <Failure error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
