import { showMessage } from 'react-native-flash-message';
import { exportType } from '#rules/editing/transfer';
import LinkRow from '../../../components/LinkRow';
import { saveText } from '../../../services/device/files';

/** Exports a type with its workflow: as it is in use, or with the unpublished edits to either. Each row says which. */
const ExportRows = ({ builder, onExported }) => {
  const { id, value, published, isEdited, workflowEntry, workflows } = builder;
  const hasEdits = isEdited || workflowEntry.isEdited;
  const save = (type, workflow, name) =>
    saveText(`${name}.json`, exportType({ ...type, id }, workflow, builder), 'application/json').then(onExported, (error) =>
      showMessage({ message: `The file could not be saved. ${error.message}`, type: 'danger' })
    );
  const savePublished = () => save(published, workflows.find((workflow) => workflow.id === published.workflowId).published, published.name);

  return (
    <>
      {published && (
        <LinkRow
          icon="export-variant"
          label={hasEdits ? `Export version ${published.version}` : 'Export'}
          detail={hasEdits ? 'As published, with its workflow and without your edits' : 'A JSON file, with its workflow'}
          onPress={savePublished}
        />
      )}
      {hasEdits && (
        <LinkRow
          icon="export-variant"
          label="Export with unpublished edits"
          detail="The type and its workflow as they are on this device"
          onPress={() => save(value, workflowEntry.value, `${value.name} (unpublished)`)}
        />
      )}
    </>
  );
};

export default ExportRows;
