import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { showToast } from '../../stores/feedbackStore';
import { useProjectList } from '../../stores/useProjectList';
import { ImportProgressDialog } from '../packageImport/ImportProgressDialog';
import { usePackageImport } from '../packageImport/usePackageImport';
import { Button, EmptyState, filterByName, TabHeader } from '../shared';
import { FirstGameState } from './FirstGameState';
import { type ListedProject, listProjects } from './listedProjects';
import { NewProjectDialog } from './NewProjectDialog';
import { ProjectGrid } from './ProjectGrid';
import { ProjectMenu } from './ProjectMenu';
import { ProjectsHeader } from './ProjectsHeader';
import { ProjectsSkeleton } from './ProjectsSkeleton';
import { useOpenProject } from './useOpenProject';

export function Projects() {
  const status = useProjectList((state) => state.status);
  const summaries = useProjectList((state) => state.summaries);
  const unreadableIds = useProjectList((state) => state.unreadableIds);
  const refreshList = useProjectList((state) => state.refreshList);
  useFocusEffect(useCallback(() => void refreshList(), [refreshList]));

  const { editProject, playProject } = useOpenProject();
  const [query, setQuery] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);
  const [menu, setMenu] = useState<{ summary: ListedProject; isOpen: boolean }>();
  const { importPackage, dialogProps: importDialogProps } = usePackageImport(handleImport);

  function handleImport(projectId: string): void {
    void refreshList();
    showToast('Game imported.', { label: 'Open', onPress: () => editProject(projectId) });
  }

  function handleCreation(projectId: string): void {
    void refreshList();
    void editProject(projectId);
  }

  if (status === 'loading') return <ProjectsSkeleton />;
  if (status === 'failed') {
    return (
      <>
        <TabHeader title="Projects" />
        <EmptyState
          icon="database-alert-outline"
          color="error"
          title="Your projects can’t be listed"
          message="They couldn’t be read, and haven’t been changed."
        >
          <Button label="Retry" icon="refresh" onPress={refreshList} />
        </EmptyState>
      </>
    );
  }

  return (
    <>
      {summaries.length === 0 ? (
        <FirstGameState onNew={() => setIsCreating(true)} onImport={importPackage} />
      ) : (
        <>
          <ProjectsHeader
            query={query}
            onQueryChange={setQuery}
            onNew={() => setIsCreating(true)}
            onImport={importPackage}
          />
          <ProjectGrid
            summaries={filterByName(listProjects(summaries), query ?? '')}
            query={query}
            unreadableIds={unreadableIds}
            onOpen={editProject}
            onPlay={playProject}
            onOpenMenu={(summary) => setMenu({ summary, isOpen: true })}
          />
        </>
      )}
      <NewProjectDialog
        isOpen={isCreating}
        onCreated={handleCreation}
        onClose={() => setIsCreating(false)}
      />
      <ImportProgressDialog {...importDialogProps} />
      {menu && <ProjectMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}
