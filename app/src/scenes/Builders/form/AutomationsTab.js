import { useNavigation } from '@react-navigation/native';
import { describeAutomation } from '#rules/editing/words';
import EmptyState from '../../../components/EmptyState';
import ScrollBody from '../../../components/ScrollBody';
import PartRow from '../PartRow';

const AutomationsTab = ({ builder }) => {
  const navigation = useNavigation();
  const { automations } = builder.value;
  return (
    <ScrollBody gap={10}>
      {automations.map((automation, index) => (
        <PartRow
          key={index}
          builder={builder}
          at={`automations.${index}`}
          icon="lightning-bolt-outline"
          title={automation.name || 'No name'}
          detail={describeAutomation(automation, builder.scope)}
          onPress={() => navigation.push('AutomationEditor', { id: builder.id, index: String(index) })}
        />
      ))}
      {automations.length === 0 && (
        <EmptyState
          icon="lightning-bolt-outline"
          title="No automations yet"
          message="Let an answer raise the severity, assign the case, alert a role or call for a photo."
        />
      )}
    </ScrollBody>
  );
};

export default AutomationsTab;
