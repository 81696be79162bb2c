import { useNavigation } from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import Section from '../../components/Section';

const STEPS = [
  { to: 'Sites', icon: 'map-marker-outline', label: 'Name your sites', detail: 'Each shows times in its own zone' },
  { to: 'Types', icon: 'clipboard-text-outline', label: 'Look over the forms', detail: 'They are ready to use, and yours to change' },
  { to: 'Members', icon: 'account-multiple-outline', label: 'Bring in your team', detail: 'Each joins with a code from you' },
];

/** What a director does before the first report arrives. */
const FirstSteps = () => {
  const navigation = useNavigation();
  return (
    <Section title="Getting started">
      {STEPS.map(({ to, ...step }) => (
        <LinkRow key={to} {...step} onPress={() => navigation.navigate(to)} />
      ))}
    </Section>
  );
};

export default FirstSteps;
