import { useState } from 'react';
import { addAutomation } from '#rules/editing/automations';
import ScrollBody from '../../../components/ScrollBody';
import BuilderFrame from '../BuilderFrame';
import NameSheet from '../NameSheet';
import withBuilder from '../withBuilder';
import AutomationsTab from './AutomationsTab';
import NewFieldSheet from './NewFieldSheet';
import Preview from './Preview';
import QuestionsTab from './QuestionsTab';
import SettingsTab from './SettingsTab';
import usePublishedKeys from './usePublishedKeys';

const TABS = [
  { value: 'form', label: 'Form' },
  { value: 'preview', label: 'Preview' },
  { value: 'automations', label: 'Automations' },
  { value: 'settings', label: 'Settings' },
];

const TypeBuilder = ({ builder, params: { tab = 'form' }, navigation }) => {
  const { id, value: type } = builder;
  const keys = usePublishedKeys(builder);
  const [adding, setAdding] = useState(null);
  const close = () => setAdding(null);

  const createAutomation = (name) => {
    builder.edit((current) => addAutomation(current, name));
    navigation.push('AutomationEditor', { id, index: String(type.automations.length) });
  };
  const add = {
    form: { label: 'Add question', onPress: () => setAdding({ inside: null }) },
    automations: { label: 'Add automation', onPress: () => setAdding({ automation: true }) },
  }[tab];

  return (
    <BuilderFrame builder={builder} tabs={TABS} tab={tab} add={add}>
      {tab === 'form' && <QuestionsTab builder={builder} onAddInside={(inside) => setAdding({ inside })} />}
      {tab === 'preview' && (
        <ScrollBody>
          <Preview type={type} />
        </ScrollBody>
      )}
      {tab === 'automations' && <AutomationsTab builder={builder} />}
      {tab === 'settings' && <SettingsTab builder={builder} />}
      {adding?.automation && (
        <NameSheet
          title="New automation"
          help="A case's History shows it by this name."
          taken={type.automations.map(({ name }) => name)}
          onName={createAutomation}
          onClose={close}
        />
      )}
      {adding && !adding.automation && <NewFieldSheet builder={builder} holder={adding.inside} keys={keys} onClose={close} />}
    </BuilderFrame>
  );
};

export default withBuilder(TypeBuilder);
