import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { Button } from '../Buttons/Button';
import { EmptyState } from './EmptyState';

const Failed = ({ resetErrorBoundary }) => (
  <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      hint="This screen could not be shown. Your contacts are still saved."
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
    </EmptyState>
  </ScrollView>
);

/** Shows a message and Try again in place of children that fail to draw. */
export const Recoverable = (props) => (
  <ErrorBoundary FallbackComponent={Failed} {...props} />
);
