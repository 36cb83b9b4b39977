import type { GameHost } from '../GameHost';
import type { Instance } from '../instances/Instance';
import { DataStructures } from './DataStructures';
import type { GameError } from './GameError';
import { MemoryGuard } from './MemoryGuard';
import { RandomSource } from './RandomSource';
import { resolveErrorSites, type SourceMap } from './sourceMap';
import type { ScriptValue, VariableTable } from './values';
import { Watchdog } from './Watchdog';
import { wrapError } from './wrapError';

/** The state of the script language in one run of a game. */
export class ScriptState {
  readonly globals: VariableTable = {};
  readonly structures = new DataStructures();
  readonly memory = new MemoryGuard(() => this.listRoots());
  readonly random: RandomSource;
  /** Supplies the seeds of `randomize`, which must not depend on `random_set_seed`. */
  readonly seedSource: RandomSource;
  readonly watchdog: Watchdog;
  /** The argument of `ini_open`, until `ini_close`. */
  iniFileName = '';
  /** Includes the functions that code declares. Set by `linkProgram`, as is `getSourceMap`. */
  scriptCount = 0;
  getSourceMap?: () => SourceMap;

  /** `listInstances` gives every instance that holds values, including deactivated ones. */
  constructor(
    host: Pick<GameHost, 'seed' | 'getTimeMs'>,
    private readonly listInstances: () => readonly Instance[],
  ) {
    this.random = new RandomSource(host.seed);
    this.seedSource = new RandomSource(~host.seed);
    this.watchdog = new Watchdog(() => host.getTimeMs());
  }

  /** Starts the time and memory budgets of a tick or of the game's first room start. */
  startTick(): void {
    this.watchdog.start();
    this.memory.startTick();
  }

  /** Returns whatever a tick threw as a `GameError` that has its `sites`. */
  toGameError(error: unknown): GameError {
    const gameError = wrapError(error);
    if (this.getSourceMap) resolveErrorSites(gameError, this.getSourceMap());
    return gameError;
  }

  private listRoots(): ScriptValue[] {
    const instances = this.listInstances();
    const tables = [this.globals, ...instances.map((instance) => instance.variables)];
    return [
      ...tables.flatMap(Object.values),
      ...instances.flatMap((instance) => instance.timers?.listCapturedValues() ?? []),
      ...this.structures.listContents(),
    ].filter((value) => value !== undefined);
  }
}
