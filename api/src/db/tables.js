// What the database should hold, as the models declare it. The database's own word for it cannot be taken.
import { importFolder } from '../utils/modules.js';
import { sequelize } from './sequelize.js';

await importFolder(new URL('../models/', import.meta.url));

const tableOf = (model) => {
  const { tableName: name, entity, governs = false, backedUp } = model.options;
  const attributes = model.getAttributes();
  const columns = Object.keys(attributes);
  const those = (option) => columns.filter((column) => attributes[column][option] !== undefined);
  const defaults = Object.fromEntries(those('defaultValue').map((column) => [column, attributes[column].defaultValue]));
  const blank = { ...Object.fromEntries(columns.map((column) => [column, null])), ...defaults };
  return { name, entity, governs, backedUp, columns, defaults, blank, changeable: those('changeable'), loggedInParts: those('loggedInParts') };
};

/** Every table that has a model, by name. */
export const TABLES = Object.values(sequelize.models)
  .map(tableOf)
  .sort((a, b) => (a.name < b.name ? -1 : 1));

export const RECORDED_TABLES = TABLES.filter(({ entity }) => entity);

/** The tables that backups copy, since the log does not describe them. */
export const BACKED_UP_TABLES = TABLES.filter(({ backedUp }) => backedUp);

const byEntity = new Map(RECORDED_TABLES.map((table) => [table.entity, table]));

/** The table that shows an entity, or undefined for one that has no rows, such as `export`. */
export const tableOfEntity = (entity) => byEntity.get(entity);
