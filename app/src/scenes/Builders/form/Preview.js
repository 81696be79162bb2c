import { useState } from 'react';
import { sitesInUse } from '#rules/accounts/sites';
import { firingAutomations } from '#rules/cases/automations';
import { checkReport } from '#rules/cases/content';
import { describeEffects } from '#rules/editing/automations';
import { countOf } from '#rules/text';
import { toIso } from '#rules/time/clock';
import Button from '../../../components/Button';
import CheckField from '../../../components/CheckField';
import ReportFields from '../../../components/form/ReportFields';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import { useMembers, useSites } from '../../../recoil/organization';
import { now } from '../../../services/session/clock';
import Bullets from '../Bullets';

/** The officer's own form for a type, to try out. It tells which automations the answers would set off. */
const Preview = ({ type }) => {
  const [sites, members] = [useSites(), useMembers()];
  const [content, setContent] = useState(() => ({ siteId: sitesInUse(sites)[0]?.id, occurredAt: toIso(now()), answers: {}, persons: [] }));
  const [checking, setChecking] = useState(false);
  const [hasPhoto, setHasPhoto] = useState(false);
  const { content: read, fields } = checkReport(content, { type, now: toIso(now()), mediaCount: hasPhoto ? 1 : 0 });
  const { typeId: _none, ...errors } = fields;
  const count = Object.keys(errors).length;
  const firing = firingAutomations(type, { ...read, reportedSeverity: read.severity });

  return (
    <Stack gap={20}>
      <Notice icon="eye-outline" message="This is the form that officers get. Nothing you enter here is saved." />
      <ReportFields type={type} content={content} onChange={setContent} errors={checking ? errors : undefined}>
        <CheckField
          label="With a photo or video attached"
          help="Officers attach them here."
          value={hasPhoto}
          onChange={setHasPhoto}
          error={checking ? errors.media : undefined}
        />
      </ReportFields>
      {firing.length > 0 && (
        <Notice icon="lightning-bolt-outline" title="These answers would set off">
          <Bullets items={firing.map((automation) => `${automation.name}: ${describeEffects(automation, members) || 'do nothing'}`)} />
        </Notice>
      )}
      {!checking && <Button kind="secondary" label="Check as if submitting" onPress={() => setChecking(true)} />}
      {checking && (
        <Notice
          tone={count ? 'warning' : 'primary'}
          message={count ? `${countOf(count, 'entry', 'entries')} above would stop this report.` : 'These answers would be accepted.'}
        />
      )}
    </Stack>
  );
};

export default Preview;
