import { IMPACTS, LIKELIHOODS, rateRisk, riskInput } from '#rules/risk/risk';
import Card from '../../components/Card';
import ChoiceField from '../../components/ChoiceField';
import FormSheet from '../../components/FormSheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { assessRisk } from '../../recoil/resources';
import useForm from '../../utils/useForm';
import RiskScore from './RiskScore';

const RATINGS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

const Rating = ({ words, ...field }) => (
  <ChoiceField options={RATINGS} help={words[field.value - 1] ?? `From 1, ${words[0].toLowerCase()}, to 5, ${words[4].toLowerCase()}`} {...field} />
);

const RiskSheet = ({ caseContext, onClose }) => {
  const form = useForm({ schema: riskInput, onSubmit: (assessment) => assessRisk(caseContext, assessment) });
  const { likelihood, impact } = form.values;
  return (
    <FormSheet title="Assess risk" form={form} onClose={onClose}>
      <Rating label="Likelihood" words={LIKELIHOODS} {...form.field('likelihood')} />
      <Rating label="Impact" words={IMPACTS} {...form.field('impact')} />
      <Card role="status">
        {likelihood && impact ? <RiskScore {...rateRisk(form.values)} /> : <Text tone="muted">Choose both to see the score.</Text>}
      </Card>
      <TextField label="Mitigation" multiline {...form.field('mitigation')} />
    </FormSheet>
  );
};

export default RiskSheet;
