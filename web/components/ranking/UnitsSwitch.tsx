import type { ReactElement } from 'react';

import type { Units } from '../../../src/api/generated';
import { t } from '../../../src/i18n';
import { RadioGroup } from '../common/RadioGroup';

const CHOICES = (['km', 'mi'] as const).map((units) => ({ value: units, label: units }));

export function UnitsSwitch({ units, onChange }: { units: Units; onChange: (units: Units) => void }): ReactElement {
  return (
    <RadioGroup variant="segments" label={t('publicPage.units')} choices={CHOICES} value={units} onChange={onChange} />
  );
}
