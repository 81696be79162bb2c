import { useState } from 'react';
import { siteChangeInput, siteInput } from '#rules/accounts/inputs';
import { sitesInUse } from '#rules/accounts/sites';
import { fold } from '#rules/text';
import CheckField from '../../components/CheckField';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import ZoneField from '../../components/ZoneField';
import { addSite, changeSite } from '../../recoil/sites';
import { deviceZone } from '../../services/session/clock';
import { newId } from '../../services/device/ids';
import useForm from '../../utils/useForm';

// Only these are sent, so that what another director has changed meanwhile stays.
const changesTo = (site, values) => Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== site[key]));

/** Edits `site`, or adds one if it has no id yet. */
const SiteSheet = ({ site, sites, onClose }) => {
  const [id] = useState(newId);
  const form = useForm({
    schema: site.id ? siteChangeInput : siteInput,
    initial: { timeZone: deviceZone(), ...site },
    onSubmit: (values) => (site.id ? changeSite(site.id, changesTo(site, values)) : addSite({ ...values, id })),
  });
  const otherSites = sitesInUse(sites).filter((other) => other.id !== (site.id ?? id));
  const hasNamesake = otherSites.some(({ name }) => fold(name) === fold(form.values.name ?? ''));
  return (
    <FormSheet title={site.id ? 'Edit site' : 'New site'} form={form} onClose={onClose}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      {hasNamesake && <Notice tone="warning" message="Another site has this name. Officers will not be able to tell them apart." />}
      <ZoneField help="Every time at this site is shown in it, past incidents included." {...form.field('timeZone')} />
      {Boolean(site.id) && (
        <CheckField
          label="Retired"
          help="It is no longer offered for new reports and shifts. Its cases stay as they are."
          {...form.field('archived')}
        />
      )}
    </FormSheet>
  );
};

export default SiteSheet;
