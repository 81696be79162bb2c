import EmptyState from '../../components/EmptyState';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';

/** Stands in for a builder's screen while its subject loads, or once that is gone. */
const Missing = ({ source }) => (
  <Screen title={source.ready ? 'Not found' : source.error ? 'Not loaded' : 'Loading'}>
    {source.ready ? (
      <EmptyState icon="file-question-outline" title="This is no longer here" message="It was removed or discarded. Go back to see what there is." />
    ) : (
      <LoadState source={source} />
    )}
  </Screen>
);

export default Missing;
