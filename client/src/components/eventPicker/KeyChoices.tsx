import { getKeyLabel, KEY_CODES } from '@spritefold/core';

import { ChoiceField, type IconName } from '../shared';

const KEY_ICONS: Partial<Record<string, IconName>> = {
  left: 'arrow-left',
  right: 'arrow-right',
  up: 'arrow-up',
  down: 'arrow-down',
};

const KEY_OPTIONS = [...KEY_CODES.keys()].map((value) => ({
  value,
  label: getKeyLabel(value),
  icon: KEY_ICONS[value],
}));
const NAMED_KEY_OPTIONS = KEY_OPTIONS.filter(({ value }) => value.length > 1);
const CHARACTER_KEY_OPTIONS = KEY_OPTIONS.filter(({ value }) => value.length === 1);

interface KeyChoicesProps {
  /** A name from `KEY_CODES`. */
  value: string;
  onChange: (keyName: string) => void;
}

export function KeyChoices(choiceProps: KeyChoicesProps) {
  return (
    <>
      <ChoiceField
        {...choiceProps}
        label="Arrows and buttons"
        hint="On a phone, every key that your game uses appears on the screen."
        options={NAMED_KEY_OPTIONS}
      />
      <ChoiceField {...choiceProps} label="Letters and digits" options={CHARACTER_KEY_OPTIONS} />
    </>
  );
}
