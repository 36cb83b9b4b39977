import type { Database } from '../../platform';

export interface TutorialProgress {
  /** Equals the number of steps while the conclusion is shown. */
  stepIndex: number;
  /** Whether the game has been played since the current step began. */
  hasPlayed: boolean;
  isCollapsed: boolean;
  isFinished: boolean;
}

export const INITIAL_TUTORIAL_PROGRESS: TutorialProgress = {
  stepIndex: 0,
  hasPlayed: false,
  isCollapsed: false,
  isFinished: false,
};

/** Progress is stored apart from the project, so that neither Undo nor an export includes it. */
export class TutorialProgressRepository {
  constructor(private readonly database: Database) {}

  /** Returns the progress of every started tutorial, by project id. */
  async loadAllProgress(): Promise<Map<string, TutorialProgress>> {
    const rows = await this.database.queryRows<{ project_id: string; json: string }>(
      'SELECT project_id, json FROM tutorial_progress',
    );
    return new Map(rows.map((row) => [row.project_id, JSON.parse(row.json)]));
  }

  saveProgress(projectId: string, progress: TutorialProgress): Promise<void> {
    return this.database.executeBatch([
      {
        sql: 'INSERT OR REPLACE INTO tutorial_progress (project_id, json) VALUES (?, ?)',
        parameters: [projectId, JSON.stringify(progress)],
      },
    ]);
  }
}
