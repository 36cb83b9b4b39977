import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { IconButton, type MenuItem, MenuSheet } from '../shared';

interface StepMenuProps {
  title: string;
  position?: string;
  onPrevious?: () => void;
  onSkip?: () => void;
}

/** Holds Previous and Skip on a small phone, where the panel has no row for them. */
export function StepMenu({ title, position, onPrevious, onSkip }: StepMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const items: MenuItem[] = [];
  if (onPrevious) items.push({ label: 'Previous step', icon: 'arrow-left', onPress: onPrevious });
  if (onSkip) items.push({ label: 'Skip step', icon: 'arrow-right', onPress: onSkip });

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Step options"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <MenuSheet
        isOpen={isOpen}
        title={title}
        subtitle={position && `Step ${position}`}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the row's gap and the card's padding.
  button: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
