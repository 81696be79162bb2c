import { valueAt, withPart } from '#rules/drafts';
import { compileForm, fieldAt } from '#rules/forms/compile';
import { formatAnswer } from '#rules/forms/format';
import { isAnswered } from '#rules/forms/values';
import { check, time } from '#rules/input';
import { capitalize } from '#rules/text';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import LabelledValue from '../../components/LabelledValue';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import { saveDraft } from '../../recoil/drafts';
import { useSites } from '../../recoil/organization';
import { deviceZone } from '../../services/clock';

const describe = ({ path, value }, { type, sites, siteId }) => {
  const siteOf = (id) => sites.find((site) => site.id === id);
  const field = path.startsWith('answers.') && fieldAt(compileForm(type.fields), path.slice('answers.'.length));
  if (field) return [field.label, formatAnswer(field, value)];
  if (path === 'siteId') return ['Site', siteOf(value)?.name];
  if (path === 'persons') return ['Persons involved', value.map((person) => formatAnswer({ kind: 'person' }, person)).join('\n')];
  if (path === 'occurredAt')
    return ['Occurred at', check(time, value).data ? formatDateTime(value, siteOf(siteId)?.timeZone ?? deviceZone()) : value];
  return [capitalize(path), path === 'severity' ? capitalize(value) : formatAnswer({}, value)];
};

/** What another device typed into fields that were also changed here, each with the choice of which to keep. */
const Clashes = ({ draft, type, error }) => {
  const sites = useSites();
  const { content, clashes } = draft;
  const settle = (clash, chosen) => saveDraft(draft, { content: chosen, clashes: clashes.filter((other) => other !== clash) });
  return (
    <Notice tone={error ? 'danger' : 'warning'} title={error ?? 'Also edited on another device'}>
      {clashes.map((clash) => {
        const setting = { type, sites, siteId: content.siteId };
        const [label, theirs] = describe(clash, setting);
        const here = valueAt(content, clash.path);
        const mine = isAnswered(here) ? describe({ ...clash, value: here }, setting)[1] : 'Nothing';
        return (
          <Stack key={clash.path} role="group" aria-label={`${label} on the other device`} style={{ marginTop: 8 }}>
            <LabelledValue label={`${label}, here`} value={mine} />
            <LabelledValue label={`${label}, on the other device`} value={theirs} />
            <Stack row wrap>
              <Button grow label="Keep mine" onPress={() => settle(clash, content)} />
              <Button grow label="Use the other" onPress={() => settle(clash, withPart(content, clash.path, clash.value))} />
            </Stack>
          </Stack>
        );
      })}
    </Notice>
  );
};

export default Clashes;
