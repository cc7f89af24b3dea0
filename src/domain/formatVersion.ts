/** The version of the stored records and of backups. Raising it takes a tested migration. */
export const formatVersion = 1;
