import { Component, type ReactNode } from 'react';
import { isDiskFull, NewerLibraryError } from '@/core';
import { Button } from '@/design/Button';
import { EmptyState, Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { useWords } from '@/i18n';

interface Props {
  error: unknown;
  onRetry(): void;
  /** More ways out. */
  children?: ReactNode;
}

/** The screen for a fault. It never resets anything. */
export function Trouble({ error, onRetry, children }: Props) {
  const { t } = useWords();
  const cause =
    error instanceof NewerLibraryError ? 'newerLibrary' : isDiskFull(error) ? 'diskFull' : null;
  return (
    <Screen ground="desk">
      <EmptyState
        icon="bookOpen"
        title={t('errorTitle')}
        body={`${cause ? `${t(cause)} ` : ''}${t('errorBody')}`}
      >
        <Button filled label={t('retry')} onPress={onRetry} />
        {children}
        {!cause && (
          <Text selectable variant="caption" tone="muted">
            {String(error)}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}

export class Boundary extends Component<
  { children: ReactNode; waysOut?: ReactNode },
  { fault?: { error: unknown } }
> {
  override state: { fault?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown) {
    return { fault: { error } };
  }

  override render() {
    const { fault } = this.state;
    if (!fault) return this.props.children;
    return (
      <Trouble error={fault.error} onRetry={() => this.setState({ fault: undefined })}>
        {this.props.waysOut}
      </Trouble>
    );
  }
}
