import { dependentsOf } from '#rules/editing/dependents';
import { optionLabel } from '#rules/forms/options';
import { quote } from '#rules/forms/values';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import Bullets from '../Bullets';

/** Asks before a field, or one `option` of it, is removed, and names all that depends on it. */
const RemovalSheet = ({ builder, node: { field, at }, option, ...sheet }) => {
  const dependents = dependentsOf({ type: { ...builder.value, id: builder.id }, workflow: builder.workflow }, at, option);
  const inside = option === undefined && field.fields?.length > 0 ? 'The questions inside go with it. ' : '';
  return (
    <ConfirmSheet
      danger
      title={`Remove ${quote(option === undefined ? field.label : optionLabel(field, option))}`}
      message={`${inside}Reports that are already filed keep their answers.`}
      submitLabel={dependents.length > 0 ? 'Remove anyway' : 'Remove'}
      {...sheet}>
      {dependents.length > 0 && (
        <Notice tone="warning" title="These depend on it">
          <Bullets items={dependents} />
          <Text variant="caption">If you remove it, the review points you to each one before you publish.</Text>
        </Notice>
      )}
    </ConfirmSheet>
  );
};

export default RemovalSheet;
