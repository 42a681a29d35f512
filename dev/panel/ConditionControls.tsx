import { type ReactElement, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { ChoiceChip, type ChoiceGroupProps, Row } from '../../src/components/common';
import { FAST_FORWARD_FACTOR } from '../simulator/simulator';
import { PanelSection } from './PanelSection';
import type { DevEnvironment } from './types';

function ConditionChoice<const Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>): ReactElement {
  return (
    <PanelSection title={label}>
      <Row role="radiogroup" aria-label={label} gap={8} style={{ flexWrap: 'wrap' }}>
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </PanelSection>
  );
}

export function ConditionControls({ adapters, simulator }: DevEnvironment): ReactElement {
  const { connectivity, healthStore, location, runNotification } = adapters;
  return (
    <>
      <ConditionChoice
        label="Simulated runner"
        options={[
          { value: 'still', label: 'Standing' },
          { value: 'normal', label: 'Running' },
          { value: 'fast', label: `Fast-forward ×${FAST_FORWARD_FACTOR}` },
        ]}
        value={useStore(simulator.store, (state) => state.speed)}
        onChange={(speed) => simulator.setConditions({ speed })}
      />
      <ConditionChoice
        label="GPS signal"
        options={[
          { value: 'good', label: 'Good' },
          { value: 'weak', label: 'Weak' },
          { value: 'none', label: 'None' },
        ]}
        value={useStore(location.store, (state) => state.gpsQuality)}
        onChange={(gpsQuality) => simulator.setConditions({ gpsQuality })}
      />
      <ConditionChoice
        label="Network"
        options={[
          { value: true, label: 'Online' },
          { value: false, label: 'Offline' },
        ]}
        value={useSyncExternalStore(connectivity.subscribe, connectivity.isOnline)}
        onChange={(isOnline) => simulator.setConditions({ isOnline })}
      />
      <ConditionChoice
        label="Location permission"
        options={[
          { value: 'always', label: 'All the time' },
          { value: 'whileInUse', label: 'While in use' },
          { value: 'approximate', label: 'Approximate' },
          { value: 'denied', label: 'Refused' },
          { value: 'servicesOff', label: 'Services off' },
        ]}
        value={useStore(location.store, (state) => state.permission)}
        onChange={(permission) => simulator.setConditions({ permission })}
      />
      <ConditionChoice
        label="Notification permission"
        options={[
          { value: true, label: 'Allowed' },
          { value: false, label: 'Refused' },
        ]}
        value={useStore(runNotification.store, (state) => state.isAllowed)}
        onChange={(areNotificationsAllowed) => simulator.setConditions({ areNotificationsAllowed })}
      />
      <ConditionChoice
        label="Health data"
        options={[
          { value: 'granted', label: 'Sample workouts' },
          { value: 'empty', label: 'No workouts' },
          { value: 'denied', label: 'Refused' },
          { value: 'installRequired', label: 'Not installed' },
          { value: 'unsupported', label: 'Unsupported' },
          { value: 'failing', label: 'Read failure' },
        ]}
        value={useStore(healthStore.store, (state) => state.condition)}
        onChange={(healthCondition) => simulator.setConditions({ healthCondition })}
      />
    </>
  );
}
