import { listProjects } from '../listedProjects';

it('numbers projects of the same name by creation, whatever their order in the list', () => {
  const projects = listProjects([
    { name: 'Maze', createdAt: 20 },
    { name: 'Maze', createdAt: 10 },
    { name: 'Racer', createdAt: 30 },
    { name: 'Maze', createdAt: 40 },
  ]);

  expect(projects.map(({ displayName }) => displayName)).toEqual([
    'Maze (2)',
    'Maze',
    'Racer',
    'Maze (3)',
  ]);
});
