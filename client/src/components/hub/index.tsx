import type { ResourceType } from '@spritefold/core';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { useAddResource, useResourceMenu } from '../resources';
import { NextStepHint } from './NextStepHint';
import { ResourceSection } from './ResourceSection';

const SECTION_ORDER: ResourceType[] = [
  'rooms',
  'objects',
  'sprites',
  'sounds',
  'backgrounds',
  'scripts',
];

export function ProjectHub() {
  const { adderElement, startAdding } = useAddResource();
  const { menuElement, openMenu } = useResourceMenu();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <NextStepHint onAdd={startAdding} />
      {SECTION_ORDER.map((type) => (
        <ResourceSection
          key={type}
          type={type}
          onAdd={() => startAdding(type)}
          onOpenMenu={(resource) => openMenu(type, resource)}
        />
      ))}
      {adderElement}
      {menuElement}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
});
