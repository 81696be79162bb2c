import { useState } from 'react';
import { siteInput } from '#rules/accounts/inputs';
import { fold } from '#rules/text';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import ZoneField from '../../components/ZoneField';
import { send } from '../../recoil/server';
import { deviceZone } from '../../services/clock';
import { newId } from '../../services/ids';
import useForm from '../../utils/useForm';

/** Edits `site`, or adds one if it has no id yet. */
const SiteSheet = ({ site, sites, onClose }) => {
  const [id] = useState(newId);
  const form = useForm({
    schema: siteInput,
    initial: { timeZone: deviceZone(), ...site },
    onSubmit: (values) => (site.id ? send('put', `/sites/${site.id}`, values) : send('post', '/sites', { ...values, id })),
  });
  const hasNamesake = sites.some((other) => other.id !== (site.id ?? id) && fold(other.name) === fold(form.values.name ?? ''));
  return (
    <FormSheet title={site.id ? 'Edit site' : 'New site'} form={form} onClose={onClose}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      {hasNamesake && <Notice tone="warning" message="Another site has this name. Officers will not be able to tell them apart." />}
      <ZoneField help="Every time at this site is shown in it, past incidents included." {...form.field('timeZone')} />
    </FormSheet>
  );
};

export default SiteSheet;
