// A model is a table's one declaration. The database's guards, replay, verify, backup and restore all follow from it.
import { DataTypes } from 'sequelize';
import { sequelize } from '../db/sequelize.js';

const { UUID } = DataTypes;

/**
 * A table that is a fold of the log, with `id` and `orgId` beside its `columns`. A column may say:
 * - `changeable`: a later event may set it;
 * - `loggedInParts`: such an event holds only the parts of its JSON that changed;
 * - `defaultValue`: what it holds in rows older than the column. It must equal the migration's DEFAULT, and never change.
 *
 * `governs` marks an entity that decisions about other rows depend on, so a write decides again if one changed meanwhile.
 */
export const defineRecorded = (entity, tableName, columns, options) =>
  sequelize.define(entity, { id: { type: UUID, primaryKey: true }, orgId: UUID, ...columns }, { tableName, entity, ...options });

/** A table outside the record. Backups copy it, unless it says `backedUp: false`. */
export const defineUnrecorded = (tableName, columns, options) => sequelize.define(tableName, columns, { tableName, backedUp: true, ...options });
