import type { ReactElement } from 'react';

import { DEMO_PIN } from '../demo/demoCredentials';
import type { DatasetName } from '../phone/phoneSetup';
import { ControlGroup, type ControlsProps } from './ControlGroup';

const DATASET_LABELS: [DatasetName, string][] = [
  ['demo', 'Demo family'],
  ['fresh', 'Fresh install'],
  ['tenYears', 'Ten years'],
];

export const DataControls = ({ phone }: ControlsProps): ReactElement => (
  <ControlGroup title="Start again with">
    <div className="buttons">
      {DATASET_LABELS.map(([dataset, label]) => (
        <button key={dataset} onClick={() => phone.loadDataset(dataset)}>
          {label}
        </button>
      ))}
    </div>
    <p>
      In the demo family, Priya’s PIN is <strong>{DEMO_PIN}</strong>.
    </p>
  </ControlGroup>
);
