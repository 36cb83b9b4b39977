const MAX_LIVE_PLAYER_COUNT = 12;
const WAV_HEADER_SIZE = 44;
const WAV_BYTE_RATE_OFFSET = 28;

class FakeAudioPlayer {
  state = 'stopped';
  volume = 1;
  isLooping = false;
  /** How often playback began from the start. */
  startCount = 0;
  private onEnd;

  constructor(
    readonly path,
    readonly durationMs,
  ) {}

  play(onEnd) {
    // As on Android, playing during playback does nothing.
    if (this.state === 'playing') return;
    if (this.state === 'stopped') this.startCount++;
    this.setState('playing');
    this.onEnd = onEnd;
  }

  pause() {
    if (this.state !== 'stopped') this.setState('paused');
  }

  stop() {
    this.setState('stopped');
  }

  setVolume(volume) {
    this.volume = volume;
  }

  setLooping(isLooping) {
    this.isLooping = isLooping;
  }

  release() {
    this.setState('released');
  }

  /** Lets playback reach the end of the file. */
  finishPlayback() {
    if (this.state !== 'playing' || this.isLooping) return;
    this.setState('stopped');
    this.onEnd?.();
  }

  private setState(state) {
    if (this.state === 'released') throw new Error(`player of ${this.path} was used after release`);
    this.state = state;
  }
}

/** Decodes only PCM WAV, loads asynchronously, and refuses a 13th live player. */
export class FakeAudioDevice {
  /** Every player that was loaded, released ones included. */
  players = [];

  constructor(private readonly fileSystem) {}

  getLivePlayers() {
    return this.players.filter((player) => player.state !== 'released');
  }

  getPlayingPlayers() {
    return this.players.filter((player) => player.state === 'playing');
  }

  async loadPlayer(path) {
    const bytes = Buffer.from(await this.fileSystem.readFile(path));
    if (bytes.toString('latin1', 8, 12) !== 'WAVE') throw new Error(`cannot decode ${path}`);
    if (this.getLivePlayers().length === MAX_LIVE_PLAYER_COUNT) {
      throw new Error(`live player count exceeds ${MAX_LIVE_PLAYER_COUNT}`);
    }
    const seconds = (bytes.length - WAV_HEADER_SIZE) / bytes.readUInt32LE(WAV_BYTE_RATE_OFFSET);
    const player = new FakeAudioPlayer(path, Math.round(seconds * 1000));
    this.players.push(player);
    return player;
  }
}
