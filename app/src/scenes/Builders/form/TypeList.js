import { useState } from 'react';
import { typeContent } from '#rules/editing/content';
import { compileForm } from '#rules/forms/compile';
import { hasAnswer, holdsFields } from '#rules/forms/kinds/index';
import { countOf } from '#rules/text';
import List from '../../../components/List';
import NewButton from '../../../components/NewButton';
import Screen from '../../../components/Screen';
import { beginCopy, useDefinitions } from '../../../recoil/editing';
import EntryRow from '../EntryRow';
import NameSheet from '../NameSheet';
import ImportSheet from './ImportSheet';

const isArchived = (entry) => Boolean(entry.published?.archived);

const TypeList = ({ navigation }) => {
  const { source, types, workflows } = useDefinitions();
  const [sheet, setSheet] = useState(null);
  const open = (id) => navigation.push('TypeBuilder', { id });
  const close = () => setSheet(null);

  const usersOf = ({ id }) => types.filter(({ value }) => value.workflowId === id).length;
  const create = (name) => {
    const [mostUsed] = [...workflows].sort((a, b) => usersOf(b) - usersOf(a));
    open(beginCopy('type', typeContent({ name, workflowId: mostUsed.id })));
  };
  const detailOf = ({ value }) => {
    const questions = compileForm(value.fields).nodes.filter(({ field }) => hasAnswer(field) && !holdsFields(field));
    return [countOf(questions.length, 'question'), workflows.find(({ id }) => id === value.workflowId)?.value.name].filter(Boolean).join(' · ');
  };

  return (
    <Screen
      title="Incident types"
      actions={[source.ready && { icon: 'tray-arrow-down', label: 'Import a type', caption: 'Import', onPress: () => setSheet('import') }]}>
      <List
        source={{ ...source, items: [...types].sort((a, b) => isArchived(a) - isArchived(b)) }}
        renderItem={(entry) => <EntryRow entry={entry} detail={detailOf(entry)} onPress={() => open(entry.id)} />}
      />
      {source.ready && <NewButton label="New type" onPress={() => setSheet('new')} />}
      {sheet === 'new' && (
        <NameSheet
          title="New incident type"
          help="What officers pick when they file, such as Vehicle damage."
          taken={types.map(({ value }) => value.name)}
          onName={create}
          onClose={close}
        />
      )}
      {sheet === 'import' && <ImportSheet types={types} workflows={workflows} onImported={open} onClose={close} />}
    </Screen>
  );
};

export default TypeList;
