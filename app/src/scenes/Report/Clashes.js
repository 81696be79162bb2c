import { contentAt, withChoice } from '#rules/drafts';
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
import { deviceZone } from '../../services/session/clock';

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
  const setting = { type, sites, siteId: content.siteId };
  const choose = (clash, choice) =>
    saveDraft(draft, { content: withChoice(content, clash, choice), clashes: clashes.filter((other) => other !== clash) });
  return (
    <Notice tone={error ? 'danger' : 'warning'} title={error ?? 'Also edited on another device'}>
      {clashes.map((clash, index) => {
        const { path, value, myRow } = clash;
        const [here, there] = myRow ? [[myRow], [value]] : [contentAt(content, path), value];
        const [label, theirs] = describe({ path, value: there }, setting);
        const mine = isAnswered(here) ? describe({ path, value: here }, setting)[1] : 'Nothing';
        return (
          <Stack key={`${path} ${index}`} role="group" aria-label={`${label} on the other device`} style={{ marginTop: 8 }}>
            <LabelledValue label={`${label}, here`} value={mine} />
            <LabelledValue label={`${label}, on the other device`} value={theirs} />
            <Stack row wrap>
              <Button grow label="Keep mine" onPress={() => choose(clash, 'mine')} />
              <Button grow label="Use the other" onPress={() => choose(clash, 'theirs')} />
              {Boolean(myRow) && <Button grow kind="secondary" label="Keep both" onPress={() => choose(clash, 'both')} />}
            </Stack>
          </Stack>
        );
      })}
    </Notice>
  );
};

export default Clashes;
