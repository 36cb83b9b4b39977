import {
  catchValidationError,
  describeValidationError,
  type GameSettings,
  MAX_GAME_FPS,
  MIN_GAME_FPS,
  updateSettings,
} from '@spritefold/core';

import { useApplyEdit, useProject, useProjectGetter } from '../../stores/useProject';
import { ResourcePickerRow } from '../resources';
import { FormScrollView, RowGroup, SliderRow, ValidatedTextField } from '../shared';
import { VariableList } from '../variables';
import { OrientationField } from './OrientationField';
import { getOrientationHint } from './orientationHint';
import { ScalingField } from './ScalingField';
import { ScoreSettings } from './ScoreSettings';

export function GameSettingsForm() {
  const settings = useProject((project) => project.settings);
  const orientationHint = useProject(getOrientationHint);
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();

  function changeSettings(changes: Partial<GameSettings>, mergeKey?: string): void {
    applyEdit((project) => updateSettings(project, changes), mergeKey);
  }

  function validateTitle(title: string): string | undefined {
    const error = catchValidationError(() => updateSettings(getProject(), { title }));
    return error && describeValidationError(error);
  }

  return (
    <FormScrollView>
      <ValidatedTextField
        label="Title"
        hint="Players see it when you share the game."
        value={settings.title}
        validateText={validateTitle}
        onChange={(title, mergeKey) => changeSettings({ title }, mergeKey)}
      />
      <OrientationField
        value={settings.orientation}
        hint={orientationHint}
        onChange={(orientation) => changeSettings({ orientation })}
      />
      <RowGroup>
        <ResourcePickerRow
          label="First room"
          type="rooms"
          selectedId={settings.firstRoomId}
          onSelect={(firstRoomId) => changeSettings({ firstRoomId })}
        />
        <SliderRow
          label="Frames per second"
          minimum={MIN_GAME_FPS}
          maximum={MAX_GAME_FPS}
          value={settings.fps}
          onChange={(fps) => changeSettings({ fps })}
        />
      </RowGroup>
      <ScoreSettings settings={settings} onChange={changeSettings} />
      <ScalingField value={settings.scaling} onChange={(scaling) => changeSettings({ scaling })} />
      <VariableList scope={{ kind: 'global' }} variables={settings.globalVariables} />
    </FormScrollView>
  );
}
