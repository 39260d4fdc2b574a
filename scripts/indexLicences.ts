import { writeFileSync } from 'node:fs';
import { collectLicences } from './licences/collectLicences';

writeFileSync(
  'src/screens/settings/licences.json',
  `${JSON.stringify(collectLicences(), null, 2)}\n`,
);
