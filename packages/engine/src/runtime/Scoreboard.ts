const START_HEALTH = 100;

/** The values that carry over from room to room, besides global variables. */
export class Scoreboard {
  health = START_HEALTH;
  private hasLostLastLife = false;

  /** Write `lives` through `setLives`. */
  constructor(
    public score: number,
    public lives: number,
  ) {}

  setLives(lives: number): void {
    this.hasLostLastLife = lives <= 0 && (this.lives > 0 || this.hasLostLastLife);
    this.lives = lives;
  }

  /** Returns true once for each time that `lives` has fallen to 0 or below and stayed there. */
  consumeLivesDepleted(): boolean {
    const { hasLostLastLife } = this;
    this.hasLostLastLife = false;
    return hasLostLastLife;
  }
}
