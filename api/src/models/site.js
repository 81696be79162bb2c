import { DataTypes } from 'sequelize';
import { invalid } from '#rules/problem';
import { defineRecorded } from './define.js';

const { BOOLEAN, DATE, TEXT } = DataTypes;

const columns = {
  name: { type: TEXT, changeable: true },
  timeZone: { type: TEXT, changeable: true },
  archived: { type: BOOLEAN, changeable: true, defaultValue: false },
  createdAt: DATE,
};

export const Site = defineRecorded('site', 'sites', columns, { governs: true });

export const sitesOf = (orgId) => Site.findAll({ where: { orgId } });

export const unknownSite = () => invalid({ siteId: "Choose one of your organization's sites." });

/** Throws on the field `siteId` unless it names a site of the member's organization. */
export const assertOwnSite = async ({ orgId }, id) => {
  if (!(await Site.findOne({ where: { id, orgId } }))) throw unknownSite();
};
