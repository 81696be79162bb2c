import { useState } from 'react';
import { ACTIVITY_LABELS } from '#rules/shifts/activity';
import { formatDateTime } from '#rules/time/clock';
import FormSheet from '../../components/FormSheet';
import LinkRow from '../../components/LinkRow';
import ReasonSheet from '../../components/ReasonSheet';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import { linkToChosenCase, voidActivity } from '../../recoil/shifts';
import useForm from '../../utils/useForm';
import CaseField from './CaseField';
import CorrectEntrySheet from './CorrectEntrySheet';
import ReportSheet from './ReportSheet';

const LinkSheet = ({ place, onClose }) => {
  const { incidentId = null, incidentNumber } = place.entry;
  const form = useForm({
    initial: { incidentId },
    onSubmit: (chosen) => chosen.incidentId === incidentId || linkToChosenCase(place, chosen.incidentId),
  });
  return (
    <FormSheet title="Link to a case" form={form} onClose={onClose}>
      <CaseField initialLabel={incidentNumber ? `#${incidentNumber}` : 'A new report'} {...form.field('incidentId')} />
    </FormSheet>
  );
};

const VoidSheet = ({ place, onClose }) => (
  <ReasonSheet
    title="Void this entry?"
    message="It stays on the record, struck through, with your reason."
    submitLabel="Void entry"
    danger
    onSubmit={(why) => voidActivity(place, why)}
    onClose={onClose}
  />
);

const SHEETS = { report: ReportSheet, link: LinkSheet, correct: CorrectEntrySheet, void: VoidSheet };

/** What can be done with an entry, and then the sheet that does it. */
const EntryActions = ({ isReported, onClose, ...place }) => {
  const [chosen, setChosen] = useState(null);
  const Chosen = SHEETS[chosen];
  if (Chosen) return <Chosen place={place} onClose={onClose} />;
  const { entry, site } = place;
  return (
    <Sheet title={`${ACTIVITY_LABELS[entry.kind]}, ${formatDateTime(entry.start, site.timeZone)}`} onClose={onClose}>
      <Stack>
        {!isReported && <LinkRow icon="file-document-edit-outline" label="Start a report" onPress={() => setChosen('report')} />}
        <LinkRow icon="link-variant" label={entry.incidentId ? 'Change its case' : 'Link to a case'} onPress={() => setChosen('link')} />
        <LinkRow icon="pencil-outline" label="Correct" onPress={() => setChosen('correct')} />
        <LinkRow icon="cancel" label="Void" onPress={() => setChosen('void')} />
      </Stack>
    </Sheet>
  );
};

export default EntryActions;
