import Ajv from 'ajv';

import backupSchema from '../../../../../data/contracts/backup.schema.json';

/** Other schemas take their rules from the backup's, as "backup.schema.json#/definitions/date". */
export const ajv = new Ajv({ schemas: [backupSchema], validateSchema: false, verbose: true });
