import { startScene } from '../../../../../test/scenes';

/** Runs `code` as the start code of a new game, and returns its score. */
function runGame(code, savedValues) {
  return startScene({}, { room: { startCode: code } }, { savedValues }).game.scoreboard.score;
}

describe('the ini functions', () => {
  const WRITE_CODE = 'ini_open("a.ini"); ini_write_real("game", "best", 7); ini_close();';

  it('read what an earlier play wrote', () => {
    const savedValues = new Map();
    runGame(WRITE_CODE, savedValues);

    expect(
      runGame('ini_open("a.ini"); score = ini_read_real("game", "best", 1);', savedValues),
    ).toBe(7);
  });

  it('keep the values of two files apart', () => {
    const code = `${WRITE_CODE} ini_open("b.ini"); score = ini_read_real("game", "best", 1);`;

    expect(runGame(code, new Map())).toBe(1);
  });

  it('give the default for a text that is read as a number', () => {
    const code =
      'ini_write_string("game", "best", "none"); score = ini_read_real("game", "best", 1);';

    expect(runGame(code, new Map())).toBe(1);
  });
});
