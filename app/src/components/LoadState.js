import { ActivityIndicator } from 'react-native-paper';
import styled from 'styled-components/native';
import EmptyState from './EmptyState';
import Notice from './Notice';

/** Stands where data from the server would be, while it loads or when it could not. `compact` is for beneath data already shown. */
const LoadState = ({ source: { error, refresh }, compact }) => {
  if (!error) return <Spinner aria-label="Loading" />;
  const offline = error.code === 'offline';
  const retry = refresh && { label: 'Try again', onPress: () => refresh() };
  if (compact) return <Notice tone="warning" message={offline ? 'You are offline. This is what was last loaded.' : error.message} action={retry} />;
  if ([403, 404].includes(error.status)) return <EmptyState icon="file-question-outline" title="Not available" message={error.message} />;
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={offline ? 'You are offline' : 'This could not be loaded'}
      message={error.message}
      action={retry}
    />
  );
};

const Spinner = styled(ActivityIndicator)`
  padding: 32px;
`;

export default LoadState;
