import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { listProjects } from '../listedProjects';
import { ProjectCard } from '../ProjectCard';

const MARCH_2_2025 = new Date(2025, 2, 2).getTime();

async function renderCard(summaryFields = {}) {
  const context = await openTestProject();
  const { projectListStore } = context.services;
  await projectListStore.getState().refreshList();
  const [summary] = listProjects(projectListStore.getState().summaries);
  await renderScreen(
    <ProjectCard isFeatured summary={{ ...summary, ...summaryFields }} />,
    context,
  );
  return { thumbnailUrl: await context.files.getUrl(summary.thumbnailUri) };
}

it('shows the thumbnail', async () => {
  const { thumbnailUrl } = await renderCard();

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(thumbnailUrl);
});

it.each([
  ['Edited 2 Mar 2025 · 2 KB', 0],
  ['Added 2 Mar 2025 · 2 KB', MARCH_2_2025],
])('shows "%s" if createdAt is %i', async (expectedText, createdAt) => {
  await renderCard({ createdAt, modifiedAt: MARCH_2_2025, sizeBytes: 2048 });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
