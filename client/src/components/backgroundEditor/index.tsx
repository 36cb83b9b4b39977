import type { Background } from '@spritefold/core';
import { useState } from 'react';

import { useResourceUpdater } from '../../stores/useProject';
import { useImageImport } from '../imageImport';
import { UsedByRow } from '../resources';
import { Button, FormField, FormScrollView, RowGroup, SegmentedControl } from '../shared';
import { BackgroundPreview } from './BackgroundPreview';
import { FILL_MODE_INFO, FILL_MODES, getFillMode } from './fillModes';
import { SpeedRow } from './SpeedRow';
import { UnusedBackgroundHint } from './UnusedBackgroundHint';

const FILL_OPTIONS = FILL_MODES.map((value) => ({ value, label: FILL_MODE_INFO[value].label }));

const SPEED_FIELDS = [
  { key: 'hSpeed', label: 'Horizontal speed', directions: ['left', 'right'] },
  { key: 'vSpeed', label: 'Vertical speed', directions: ['up', 'down'] },
] as const;

interface BackgroundEditorProps {
  background: Background;
}

export function BackgroundEditor({ background }: BackgroundEditorProps) {
  const { id } = background;
  const updateBackground = useResourceUpdater('backgrounds', id);
  const { chooseSource, importerElement } = useImageImport();
  // What a drag in progress would change.
  const [draftChanges, setDraftChanges] = useState<Partial<Background>>();
  const draftBackground = { ...background, ...draftChanges };
  const fillMode = getFillMode(background);

  return (
    <FormScrollView>
      <UnusedBackgroundHint backgroundId={id} />
      <BackgroundPreview background={draftBackground} />
      <FormField hint={FILL_MODE_INFO[fillMode].explanation}>
        <SegmentedControl
          label="How it fills a room"
          options={FILL_OPTIONS}
          value={fillMode}
          onChange={(mode) => updateBackground(FILL_MODE_INFO[mode].fields)}
        />
      </FormField>
      <RowGroup>
        {SPEED_FIELDS.map(({ key, ...rowProps }) => (
          <SpeedRow
            key={key}
            {...rowProps}
            speed={draftBackground[key]}
            onPreview={(speed) =>
              setDraftChanges(speed === undefined ? undefined : { [key]: speed })
            }
            onChange={(speed, mergeKey) => updateBackground({ [key]: speed }, mergeKey)}
          />
        ))}
        <UsedByRow resource={background} />
      </RowGroup>
      <Button
        label="Replace picture"
        icon="image-sync-outline"
        variant="secondary"
        onPress={() => chooseSource('Replace picture', { type: 'backgrounds', id })}
      />
      {importerElement}
    </FormScrollView>
  );
}
