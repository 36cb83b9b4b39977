import type { Resource, ResourceType } from '@spritefold/core';
import { type ReactNode, useState } from 'react';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useAppNavigation } from '../../navigation/routes';
import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { capitalizeText } from '../../text/formatting';
import { Header } from '../shared';
import { TutorialCard } from '../tutorial';
import { HistoryButtons } from './HistoryButtons';
import { PlayButton } from './PlayButton';
import { ResourceMenu } from './ResourceMenu';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';

interface EditorHeaderProps {
  type: ResourceType;
  resource: Resource;
  /** Shown after the type in the subtitle, such as the size. A narrow window omits the type. */
  details?: string[];
  /** Replaces Undo, Redo and Play. */
  children?: ReactNode;
}

/** The header of a resource's editor. Its title opens Rename, Duplicate, Used by and Delete. */
export function EditorHeader({ type, resource, details = [], children }: EditorHeaderProps) {
  const navigation = useAppNavigation();
  const { openResource } = useEditorNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const omitsType = useIsNarrowWindow() && details.length > 0;
  const typeLabel = capitalizeText(RESOURCE_TYPE_INFO[type].noun);
  const subtitle = (omitsType ? details : [typeLabel, ...details]).join(' · ');

  return (
    <>
      <Header title={resource.name} subtitle={subtitle} onTitlePress={() => setIsMenuOpen(true)}>
        {children ?? (
          <>
            <HistoryButtons />
            <PlayButton roomId={type === 'rooms' ? resource.id : undefined} />
          </>
        )}
      </Header>
      <TutorialCard />
      <ResourceMenu
        isOpen={isMenuOpen}
        type={type}
        resource={resource}
        onClose={() => setIsMenuOpen(false)}
        onDuplicated={(copyId) => openResource(type, copyId)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
