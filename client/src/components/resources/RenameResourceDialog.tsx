import {
  describeValidationError,
  findCodeMentions,
  renameResource,
  renameResourceAndMentions,
  type Resource,
  type ResourceReference,
  type ResourceType,
  validateResourceName,
} from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';
import { useState } from 'react';

import { useApplyEdit, useProjectGetter } from '../../stores/useProject';
import { formatCount } from '../../text/formatting';
import { Dialog, NameDialog } from '../shared';
import { ReferenceList } from './ReferenceList';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';

interface PendingRename {
  name: string;
  mentions: ResourceReference[];
}

interface RenameResourceDialogProps {
  isOpen: boolean;
  type: ResourceType;
  resource: Resource;
  onClose: () => void;
}

/** Asks for the new name, then offers to update the code that mentions the old one. */
export function RenameResourceDialog({
  isOpen,
  type,
  resource,
  onClose,
}: RenameResourceDialogProps) {
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();
  const [pendingRename, setPendingRename] = useState<PendingRename>();
  const mentions = pendingRename?.mentions ?? [];

  function validateName(name: string): string | undefined {
    const error = validateResourceName(getProject(), type, name, resource.id);
    return error && describeValidationError(error);
  }

  function confirmName(name: string): void {
    if (name === resource.name) return;
    const foundMentions = findCodeMentions(getProject(), resource.id, BUILTINS);
    if (foundMentions.length > 0) {
      setPendingRename({ name, mentions: foundMentions });
    } else {
      applyEdit((project) => renameResource(project, resource.id, name));
    }
  }

  function finishRename(edit: typeof renameResourceAndMentions): void {
    if (pendingRename)
      applyEdit((project) => edit(project, resource.id, pendingRename.name, BUILTINS));
    setPendingRename(undefined);
  }

  return (
    <>
      <NameDialog
        isOpen={isOpen}
        isCode
        title={`Rename ${RESOURCE_TYPE_INFO[type].noun}`}
        initialName={resource.name}
        confirmLabel="Rename"
        validateName={validateName}
        onConfirm={confirmName}
        onClose={onClose}
      />
      <Dialog
        isOpen={pendingRename !== undefined}
        icon="code-braces"
        iconColor="warning"
        title="Update the code too?"
        message={`Code mentions “${resource.name}” in ${formatCount(mentions.length, 'place')}. It will stop working unless it uses the new name.`}
        onClose={() => setPendingRename(undefined)}
        buttons={[
          {
            label: 'Only rename',
            variant: 'secondary',
            onPress: () => finishRename(renameResource),
          },
          { label: 'Update code', onPress: () => finishRename(renameResourceAndMentions) },
        ]}
      >
        <ReferenceList references={mentions} onLeave={() => setPendingRename(undefined)} />
      </Dialog>
    </>
  );
}
