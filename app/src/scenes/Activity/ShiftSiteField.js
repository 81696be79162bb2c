import { siteOptions } from '#rules/accounts/sites';
import { inOtherZone } from '#rules/time/wall';
import SelectField from '../../components/SelectField';
import { useSites } from '../../recoil/organization';

/** The site in a shift's form. A start or end that was typed keeps what it shows when the zone changes. */
const ShiftSiteField = ({ form }) => {
  const sites = useSites();
  const field = form.field('siteId');
  const zoneOf = (siteId) => sites.find(({ id }) => id === siteId)?.timeZone ?? 'UTC';
  const choose = (siteId) => {
    const given = ['start', 'end'].filter((name) => form.values[name]);
    for (const name of given) form.set(name, inOtherZone(form.values[name], zoneOf(field.value), zoneOf(siteId)));
    field.onChange(siteId);
  };
  return <SelectField label="Site" options={siteOptions(sites, field.value)} {...field} onChange={choose} />;
};

export default ShiftSiteField;
