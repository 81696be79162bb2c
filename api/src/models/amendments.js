import { DataTypes } from 'sequelize';

const { DATE, TEXT, UUID } = DataTypes;

/** The columns that say who voided a row, and why. */
export const voidColumns = () => ({
  voidedAt: { type: DATE, changeable: true },
  voidedBy: { type: UUID, changeable: true },
  voidReason: { type: TEXT, changeable: true },
});

/** The columns that say who last corrected a row, and why. The log holds the earlier corrections. */
export const correctionColumns = () => ({
  correctedBy: { type: UUID, changeable: true },
  correctionReason: { type: TEXT, changeable: true },
});
